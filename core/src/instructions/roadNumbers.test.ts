import { sayRoadNumbers } from './roadNumbers';

test.each([
  ['A30', 'A thirty'],
  ['A303', 'A three oh three'],
  ['A400', 'A four hundred'],
  ['B3212', 'B three two one two'],
  ['A1(M)', 'A one M'],
  ['A48 (M)', 'A forty-eight M'],
  ['A14', 'A fourteen'],
  ['M6 Toll', 'M six Toll'],
  ['B4000', 'B four thousand'],
  ['A9(T)', 'A nine'],
  ['M4 (W) and A449', 'M four west and A four four nine'],
  ['Unit 4B12, LE15 6AA', 'Unit 4B12, LE15 6AA'],
])('%s is said as "%s"', (written, said) => {
  expect(sayRoadNumbers(written)).toBe(said);
});
