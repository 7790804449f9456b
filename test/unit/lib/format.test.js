import { formatByteSize, formatCount } from '@/lib/format';

test.each([
  [0, '0 B'],
  [1536, '2 KB'],
  [22_439_526, '21.4 MB'],
  [52_428_800, '50 MB'],
])('formatByteSize(%i) returns %s', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [1_234_567, '1,234,567 pages'],
])('formatCount(%i) returns %s', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});
