import { ignoreError } from './errors';

/** Returns a function that runs async operations one at a time, in order. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.then(ignoreError, ignoreError);
    return result;
  };
}
