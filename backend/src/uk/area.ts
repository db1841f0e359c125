import { type Bbox, boundsOf, boxesOverlap, type LonLat } from '@wide-berth/core';

type Edge = [from: LonLat, to: LonLat];

const EDGES_PER_BAND = 4;

function crossesBox(edge: Edge, box: Bbox): boolean {
  if (!boxesOverlap(boundsOf(edge), box)) return false;
  const [[ax, ay], [bx, by]] = edge;
  const [west, south, east, north] = box;
  const side = (x: number, y: number): number => (bx - ax) * (y - ay) - (by - ay) * (x - ax);
  const sides = [side(west, south), side(east, south), side(east, north), side(west, north)];
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

/** The ground inside some closed rings. Edges are filed by latitude, so a test meets only a few. */
export class Area {
  private readonly bounds: Bbox;
  private readonly bands: Edge[][];

  constructor(rings: readonly LonLat[][]) {
    const points = rings.flat();
    this.bounds = boundsOf(points);
    const bandCount = Math.min(points.length / EDGES_PER_BAND, 1024);
    this.bands = Array.from({ length: Math.ceil(bandCount) }, () => []);
    for (const ring of rings) {
      for (let i = 1; i < ring.length; i++) {
        const edge: Edge = [ring[i - 1], ring[i]];
        const [, south, , north] = boundsOf(edge);
        for (const band of this.bandsBetween(south, north)) band.push(edge);
      }
    }
  }

  holds([lon, lat]: LonLat): boolean {
    let inside = false;
    for (const edge of this.bands[this.bandAt(lat)]) {
      const from = edge[0];
      const to = edge[1];
      if (from[1] > lat === to[1] > lat) continue;
      if (lon < from[0] + ((lat - from[1]) * (to[0] - from[0])) / (to[1] - from[1])) {
        inside = !inside;
      }
    }
    return inside;
  }

  touches(box: Bbox): boolean {
    return (
      this.holds([box[0], box[1]]) ||
      this.bandsBetween(box[1], box[3]).some((band) => band.some((edge) => crossesBox(edge, box)))
    );
  }

  private bandAt(lat: number): number {
    const share = (lat - this.bounds[1]) / (this.bounds[3] - this.bounds[1]) || 0;
    return Math.max(0, Math.min(this.bands.length - 1, Math.floor(share * this.bands.length)));
  }

  private bandsBetween(south: number, north: number): Edge[][] {
    return this.bands.slice(this.bandAt(south), this.bandAt(north) + 1);
  }
}
