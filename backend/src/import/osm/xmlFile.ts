import { createReadStream } from 'node:fs';

import { SaxesParser } from 'saxes';

import type { OsmMember } from './elements';
import { checkId, checkLimit, checkPosition, CUT_SHORT, FileFault, NOT_OSM } from './limits';
import { type FormatReader, NO_TAGS, type OsmVisitor } from './source';

type Attributes = Record<string, string | undefined>;

interface OpenElement {
  attributes: Attributes;
  tags: [key: string, value: string][];
  nodeIds: number[];
  members: OsmMember[];
}

const ELEMENT_DEPTH = 2;

const numberIn = (text: string | undefined): number => (text?.trim() ? Number(text) : NaN);
const idIn = (text: string | undefined): number => checkId(numberIn(text));

class OsmXmlParser {
  date: Date | null = null;
  private readonly parser = new SaxesParser();
  private isOsm = false;
  private ending = false;
  private depth = 0;
  private sinceLastTag = 0;
  private element: OpenElement = { attributes: {}, tags: [], nodeIds: [], members: [] };

  constructor(private readonly visitor: OsmVisitor) {
    this.parser.on('opentag', ({ name, attributes }) => this.open(name, attributes));
    this.parser.on('closetag', ({ name }) => this.close(name));
    this.parser.on('text', (text) => {
      // Overpass ends a reply that it could not finish with a well-formed remark.
      if (this.depth === ELEMENT_DEPTH && text.includes('runtime error')) {
        throw new FileFault(CUT_SHORT);
      }
    });
    this.parser.on('error', ({ message }) => {
      if (!this.isOsm) throw new FileFault(NOT_OSM);
      throw new FileFault(this.ending ? CUT_SHORT : `is not well-formed XML, at line ${message}`);
    });
  }

  write(text: string): void {
    checkLimit('characters in one XML tag or text', this.sinceLastTag);
    this.sinceLastTag += text.length;
    this.parser.write(text);
  }

  end(): void {
    this.ending = true;
    this.parser.close();
  }

  private open(name: string, attributes: Attributes): void {
    this.sinceLastTag = 0;
    checkLimit('levels of nesting', ++this.depth);
    if (this.depth === 1 && name !== 'osm') throw new FileFault(NOT_OSM);
    this.isOsm = true;

    const date = name === 'osm' ? attributes.timestamp : attributes.osm_base;
    if (date) this.date = new Date(date);
    if (this.depth === ELEMENT_DEPTH) {
      this.element = { attributes, tags: [], nodeIds: [], members: [] };
    } else if (this.depth === ELEMENT_DEPTH + 1) {
      this.addChild(name, attributes);
    }
  }

  private addChild(name: string, attributes: Attributes): void {
    const { k, v = '', ref, type, role = '' } = attributes;
    const { tags, nodeIds, members } = this.element;
    if (name === 'tag' && k) {
      checkLimit('tags on an element', tags.push([k, v]));
    } else if (name === 'nd') {
      checkLimit('nodes in a way', nodeIds.push(idIn(ref)));
      // Overpass's `out geom` gives positions here, and no nodes.
      if (attributes.lat) this.visitNode(idIn(ref), attributes);
    } else if (name === 'member' && (type === 'node' || type === 'way' || type === 'relation')) {
      checkLimit('members in a relation', members.push({ type, ref: idIn(ref), role }));
    }
  }

  private close(name: string): void {
    if (this.depth-- !== ELEMENT_DEPTH) return;
    const { attributes, nodeIds, members } = this.element;
    // Editors save deleted elements along with the rest.
    if (attributes.action === 'delete' || attributes.visible === 'false') return;

    const tags = this.element.tags.length > 0 ? Object.fromEntries(this.element.tags) : NO_TAGS;
    if (name === 'node') this.visitNode(idIn(attributes.id), attributes, tags);
    if (name === 'way') this.visitor.way?.({ id: idIn(attributes.id), nodeIds, tags });
    if (name === 'relation') this.visitor.relation?.({ id: idIn(attributes.id), members, tags });
  }

  private visitNode(id: number, attributes: Attributes, tags = NO_TAGS): void {
    const lon = numberIn(attributes.lon);
    const lat = numberIn(attributes.lat);
    checkPosition(id, lon, lat);
    this.visitor.node?.({ id, lon, lat, tags });
  }
}

export function openXml(path: string, opening: Buffer): FormatReader {
  const preview = new OsmXmlParser({});
  preview.write(opening.toString());
  return {
    date: preview.date,
    async read(visitor) {
      const parser = new OsmXmlParser(visitor);
      for await (const text of createReadStream(path, 'utf8') as AsyncIterable<string>) {
        parser.write(text);
        await visitor.progress?.(text.length);
      }
      parser.end();
    },
  };
}
