/** An error whose `message` is written for users and shown verbatim. */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}

/** Native modules reject with objects that are not always `Error` instances. */
export function getErrorMessage(error: unknown): string {
  const message =
    typeof error === 'object' && error !== null && 'message' in error
      ? error.message
      : error;
  return typeof message === 'string' && message !== ''
    ? message
    : 'Something went wrong';
}

/** A rejection handler for best-effort work whose failure changes nothing. */
export function ignoreError(): void {}
