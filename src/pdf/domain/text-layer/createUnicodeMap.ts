// The CMap format allows at most 100 entries in a section.
const SECTION_SIZE = 100;

export function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

function formatUtf16(character: string): string {
  return character
    .split('')
    .map((codeUnit) => formatCode(codeUnit.charCodeAt(0)))
    .join('');
}

/** Returns the ToUnicode CMap, from which readers search and copy text. */
export function createUnicodeMap(codes: Map<string, number>): string {
  const entries = [...codes].map(
    ([character, code]) => `<${formatCode(code)}> <${formatUtf16(character)}>`,
  );
  const sections: string[] = [];
  for (let start = 0; start < entries.length; start += SECTION_SIZE) {
    const section = entries.slice(start, start + SECTION_SIZE);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin',
    '12 dict begin',
    'begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def',
    '/CMapType 2 def',
    '1 begincodespacerange',
    '<0000> <ffff>',
    'endcodespacerange',
    ...sections,
    'endcmap',
    'CMapName currentdict /CMap defineresource pop',
    'end',
    'end',
  ].join('\n');
}
