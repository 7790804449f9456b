/** `extension` is lowercase, and empty when the name has none. */
export function splitFileName(fileName: string): {
  stem: string;
  extension: string;
} {
  const match = /\.([a-z0-9]{1,5})$/i.exec(fileName);
  return match
    ? {
        stem: fileName.slice(0, match.index),
        extension: match[1].toLowerCase(),
      }
    : { stem: fileName, extension: '' };
}

/**
 * Equal for names that a case-insensitive file system treats as one. Mapping
 * case both ways also folds pairs such as "ς" and "σ".
 */
export function getComparisonKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFC');
}
