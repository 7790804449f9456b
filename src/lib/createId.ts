let sequenceNumber = 0;

/** Unique on this device, and safe in a store key or a file name. */
export function createId(): string {
  sequenceNumber += 1;
  const randomSuffix = Math.random().toString(36).slice(2, 8);
  return `${Date.now().toString(36)}-${sequenceNumber.toString(36)}-${randomSuffix}`;
}
