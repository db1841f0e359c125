import { join } from 'node:path';

import { toOsmXml } from '@wide-berth/dev/support/osmXml';
import fc from 'fast-check';

import { ImportError } from '../../src/import/importError';
import { openOsmFile, type OsmNode, type OsmRelation, type OsmWay } from '../../src/import/osm';
import { pbfBytes, readAll, useFolder } from './support';

const folder = useFolder();

const SAMPLE = {
  nodes: [
    { id: -7, lon: -2.9971234, lat: 51.5881234, tags: {} },
    { id: 12_000_000_001, lon: -2.996, lat: 51.589, tags: { name: 'Tŷ <Coch> & "Co"', note: '' } },
    { id: 3, lon: -2.995, lat: 51.59, tags: {} },
  ],
  ways: [
    {
      id: 5_000_000_000,
      nodeIds: [-7, 12_000_000_001, 3],
      tags: { highway: 'primary', maxheight: `11'6"` },
    },
  ],
  relations: [
    {
      id: 9,
      members: [
        { type: 'way' as const, ref: 5_000_000_000, role: 'from' },
        { type: 'node' as const, ref: 3, role: '' },
      ],
      tags: { type: 'restriction' },
    },
  ],
};
const PBF = pbfBytes(SAMPLE);
const XML = toOsmXml(SAMPLE);

async function elementsIn(content: string | Uint8Array, name = 'map') {
  const found = { nodes: [] as OsmNode[], ways: [] as OsmWay[], relations: [] as OsmRelation[] };
  const source = await openOsmFile(folder.write(name, content));
  await source.read({
    node: (node) => found.nodes.push(node),
    way: (way) => found.ways.push(way),
    relation: (relation) => found.relations.push(relation),
  });
  return found;
}

describe('good files', () => {
  it.each([
    ['PBF', PBF],
    ['uncompressed PBF', pbfBytes({ ...SAMPLE, raw: true })],
    ['XML', XML],
    ['XML as Windows saves it', `\uFEFF${XML.replaceAll('\n', '\r\n')}`],
  ])('reads %s, whatever the file is called', async (_format, content) => {
    expect(await elementsIn(content)).toEqual(SAMPLE);
  });

  it('takes the date that the file states', async () => {
    const date = new Date('2024-05-06T07:08:09Z');
    const overpass = '<osm><meta osm_base="2024-05-06T07:08:09Z"/></osm>';
    for (const content of [pbfBytes({ ...SAMPLE, date }), overpass]) {
      expect((await openOsmFile(folder.write('dated', content))).date).toEqual(date);
    }
  });

  it('skips what an editor marks as deleted', async () => {
    const edited = XML.replace('<way ', '<way action="delete" ');
    expect((await elementsIn(edited)).ways).toEqual([]);
  });

  it('reads positions given inside a way', async () => {
    const { nodes } = await elementsIn(
      '<osm><way id="1"><nd ref="2" lat="52" lon="-1"/></way></osm>',
    );
    expect(nodes).toEqual([{ id: 2, lat: 52, lon: -1, tags: {} }]);
  });
});

describe('bad files', () => {
  const longWay = { id: 1, nodeIds: Array(20_001).fill(1), tags: {} };
  const bomb = { id: 1, nodeIds: [], tags: { note: 'a'.repeat(33 * 1024 * 1024) } };
  it.each([
    ['is empty', ''],
    ['is not an OpenStreetMap file', 'name,lat,lon\nOakham,52.67,-0.73\n'],
    ['is not an OpenStreetMap file', '<!DOCTYPE html><html><body>404</body></html>'],
    ['is not an OpenStreetMap file', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 1])],
    ['is truncated', PBF.subarray(0, -1)],
    ['is truncated', XML.slice(0, -10)],
    ['is truncated', '<osm><remark> runtime error: Query timed out </remark></osm>'],
    ['is damaged', Buffer.concat([PBF.subarray(0, -4), Buffer.alloc(4)])],
    ['is damaged', pbfBytes({ nodes: [], ways: [bomb] })],
    ['is not well-formed XML, at line 6', XML.replace('</way>', '</node>')],
    ['has no usable position for node 3', XML.replace('51.5900000', '51,59')],
    ['has an element with no usable id', XML.replace('id="3"', 'id=""')],
    ['has more than 20,000 nodes in a way', pbfBytes({ nodes: [], ways: [longWay] })],
    ['has more than 16 levels of nesting', `<osm>${'<a>'.repeat(100)}`],
    ['has more than 1,048,576 characters', `<osm><node id="${'1'.repeat(2e6)}`],
  ])('names the file and says that it %s', async (message, content) => {
    await expect(elementsIn(content, 'bad.osm')).rejects.toThrow(`bad.osm ${message}`);
  });

  it('explains a missing file, a folder and an archive', async () => {
    await expect(openOsmFile(join(folder.path, 'nowhere'))).rejects.toThrow('does not exist');
    await expect(openOsmFile(folder.path)).rejects.toThrow('is a folder');
    await expect(elementsIn('BZh9', 'map.osm.bz2')).rejects.toThrow('Unpack it first');
  });
});

describe.each([
  ['PBF', PBF],
  ['uncompressed PBF', pbfBytes({ ...SAMPLE, raw: true })],
  ['XML', Buffer.from(XML)],
])('mangled %s', (_format, original) => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0x80, 0xff));
  const edit = fc.record({
    at: fc.noBias(fc.nat(original.length - 1)),
    bytes: fc.array(byte, { minLength: 1, maxLength: 12 }),
    overwrite: fc.boolean(),
  });

  it('is imported or refused with a plain message', () =>
    fc.assert(
      fc.asyncProperty(edit, async ({ at, bytes, overwrite }) => {
        const mangled = [...original].toSpliced(at, overwrite ? bytes.length : 1, ...bytes);
        const outcome = await openOsmFile(folder.write('mangled', Buffer.from(mangled)))
          .then(readAll)
          .catch((error) => error);
        if (!outcome.ways) expect(outcome).toBeInstanceOf(ImportError);
      }),
      { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 500) },
    ));
});
