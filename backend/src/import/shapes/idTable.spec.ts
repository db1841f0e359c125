import fc from 'fast-check';

import { IdTable } from './idTable';

it('behaves as a Map for ids of any sign, size and order', () => {
  const id = fc.oneof(
    fc.integer({ min: -40, max: 40 }),
    fc.integer({ min: 65_500, max: 65_600 }),
    fc.maxSafeInteger(),
  );
  const ids = fc.array(id, { maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(ids, ids, (added, others) => {
      const table = new IdTable(2);
      added.forEach((one, i) => table.add(one) && table.set(1, i));
      const asked = [...added, ...others];
      expect(asked.map((one) => (table.seek(one) ? table.get(1) : -1))).toEqual(
        asked.map((one) => added.indexOf(one)),
      );
    }),
    { seed: 1 },
  );
});
