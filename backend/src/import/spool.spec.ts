import { join } from 'node:path';

import { useFolder } from '../../test/import/support';
import { Spool } from './spool';

const folder = useFolder();

it('gives each bucket its records in order, across writes to disk', () => {
  const spool = new Spool<string>(join(folder.path, 'spool'));
  const larger = 'ŷ'.repeat(12_000_000);
  spool.add(7, 'Tŷ Coch');
  spool.add(2, 'second bucket');
  spool.add(9, larger);
  spool.add(7, 'after');

  expect(spool.buckets()).toEqual([2, 7, 9]);
  expect(spool.read(7)).toEqual(['Tŷ Coch', 'after']);
  expect(spool.read(9)[0]).toHaveLength(larger.length);
  expect(spool.read(5)).toEqual([]);
});
