import { UserFacingError } from '@/lib/errors';

export function createDamagedError(): UserFacingError {
  return new UserFacingError('This image is damaged.');
}

export function createTruncatedError(): UserFacingError {
  return new UserFacingError(
    'This image is incomplete. It may not have finished downloading or copying.',
  );
}
