import { getErrorMessage } from '@/lib/errors';

const CAUSE_PREFIX = /^[\s\S]*→ Caused by: /;
const SWIFT_EXCEPTION = /^\S+: ([\s\S]*) \(at \S+:\d+\)$/;
const JAVA_CLASS_NAMES = /(?:[a-z]\w*\.)+[\w$]*(?:Exception|Error): /g;

/** Reduces Expo's exception chain to the first line of its root cause. */
function getProviderMessage(error: unknown): string {
  return getErrorMessage(error)
    .replace(CAUSE_PREFIX, '')
    .replace(SWIFT_EXCEPTION, '$1')
    .replace(JAVA_CLASS_NAMES, '')
    .split('\n')[0];
}

/** Returns an async `operation` that rejects with the provider's own message. */
export function withProviderErrors<Args extends unknown[], Result>(
  operation: (...args: Args) => Result | Promise<Result>,
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      throw new Error(getProviderMessage(error), { cause: error });
    }
  };
}
