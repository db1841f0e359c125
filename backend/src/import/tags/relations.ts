import type { ElementType, OsmRelation } from '../osm/elements';

export const memberIds = ({ members }: OsmRelation, role: string, type: ElementType): number[] =>
  members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);
