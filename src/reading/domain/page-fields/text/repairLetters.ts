/** Repairs words that OCR misreads or splits. */
export function repairLetters(text: string): string {
  return (
    text
      // "C0rner", "N0V", "0ct"
      .replace(/0(?<=[A-Za-z]0)(?=[a-z])/g, 'o')
      .replace(/0(?<=[A-Z]0)(?=[A-Z])|0(?<![\d.,Oo]0)(?=[A-Za-z]{2})/g, 'O')
      // "PRlNT", "lNVOICE"
      .replace(/l(?<=[A-Z]{2}l)(?![a-z])|l(?<![a-z]l)(?=[A-Z]{2})/g, 'I')
      // "T O T A L"
      .replace(/\b[A-Z](?: [A-Za-z]\b){3,}/g, (word) => word.replace(/ /g, ''))
  );
}
