const INTEGER_PATTERN = /^(\d+|\d{1,3}([,.' ]\d{3})+)$/;

/** Accepts surrounding spaces, full-width digits and thousands separators. */
export function parseInteger(text: string): number | null {
  const normalized = text.normalize('NFKC').trim();
  return INTEGER_PATTERN.test(normalized)
    ? Number(normalized.replace(/\D/g, ''))
    : null;
}
