import { UserFacingError } from '@/lib/errors';
import { formatInteger } from '@/lib/format';

export function createNameConflictError(): Error {
  return new UserFacingError('A file with this name already exists');
}

export function verifyCopySize(
  actualBytes: number,
  expectedBytes: number,
): void {
  if (actualBytes === expectedBytes) return;
  throw new UserFacingError(
    `The copy was incomplete: ${formatInteger(actualBytes)} of ${formatInteger(expectedBytes)} bytes`,
  );
}
