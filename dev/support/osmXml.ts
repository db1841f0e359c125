import type { OsmElements, Tags } from '@wide-berth/backend';

const quoted = (text: string): string =>
  `"${text.replace(/[&<>"\n\t]/g, (character) => `&#${character.charCodeAt(0)};`)}"`;

const tagsXml = (tags: Tags): string =>
  Object.entries(tags)
    .map(([key, value]) =>
      value === undefined ? '' : `<tag k=${quoted(key)} v=${quoted(value)}/>`,
    )
    .join('');

/** Writes elements as the text of an `.osm` file. */
export function toOsmXml({ nodes, ways, relations = [] }: OsmElements): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes.map(
      ({ id, lat, lon, tags }) =>
        `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${tagsXml(tags)}</node>`,
    ),
    ...ways.map(({ id, nodeIds, tags }) => {
      const refs = nodeIds.map((ref) => `<nd ref="${ref}"/>`).join('');
      return `<way id="${id}">${refs}${tagsXml(tags)}</way>`;
    }),
    ...relations.map(({ id, members, tags }) => {
      const refs = members
        .map(({ type, ref, role }) => `<member type="${type}" ref="${ref}" role=${quoted(role)}/>`)
        .join('');
      return `<relation id="${id}">${refs}${tagsXml(tags)}</relation>`;
    }),
    '</osm>\n',
  ].join('\n');
}
