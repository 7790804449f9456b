/** File names that break when a URI is encoded too little or twice. */
export const SPECIAL_NAMES = [
  'Trip [1].jpg',
  'No #1?.jpg',
  '100%.jpg',
  'a%20b.jpg',
  'a^b {c} `d`.jpg',
  'Café 🌿.jpg',
];
