/** `pageNumbers` are the pages whose recognition failed. */
export function getSearchWarnings(
  pageNumbers: number[],
  pageCount: number,
): string[] {
  if (pageNumbers.length === 0) return [];
  if (pageNumbers.length === pageCount) {
    return ['This PDF is not searchable because its text could not be read.'];
  }
  const lastNumber = pageNumbers[pageNumbers.length - 1];
  const otherNumbers = pageNumbers.slice(0, -1).join(', ');
  return [
    otherNumbers
      ? `Pages ${otherNumbers} and ${lastNumber} are not searchable because their text could not be read.`
      : `Page ${lastNumber} is not searchable because its text could not be read.`,
  ];
}
