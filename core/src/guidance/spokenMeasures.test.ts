import { spokenDistance, spokenLimit } from './spokenMeasures';

test.each([
  [4, '10 yards'],
  [46, '50 yards'],
  [91, '100 yards'],
  [274, '300 yards'],
  [402, 'a quarter of a mile'],
  [805, 'half a mile'],
  [1200, 'three quarters of a mile'],
  [1609, 'one mile'],
  [2400, 'a mile and a half'],
  [3219, 'two miles'],
  [61_000, '38 miles'],
])('%d m is said as "%s"', (metres, words) => {
  expect(spokenDistance(metres)).toBe(words);
});

test.each([
  ['height', 3.2, `10'6"`, '10 foot 6'],
  ['height', 4.267, `14'`, '14 feet'],
  ['height', 3.5, '3.5', '3.5 metres'],
  ['width', 2, '2', '2 metres'],
  ['weight', 7.5, '7.5', '7.5 tonnes'],
] as const)('a %s limit of %d signed %s is said as "%s"', (dimension, value, signed, words) => {
  expect(spokenLimit({ dimension, value, signed })).toBe(words);
});
