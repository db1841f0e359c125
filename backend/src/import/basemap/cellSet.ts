import { bufferedBox, cellSize, type GridBox, type GridPoint, LOCAL } from './grid';

const z = LOCAL.minZoom;
const SIZE = cellSize(z);
const SIDE = 2 ** z;
const MAX_GAP_CELLS = 2;

const numberAt = (point: GridPoint): number =>
  Math.floor(point[1] / SIZE) * SIDE + Math.floor(point[0] / SIZE);

/** The local cells, each about 12 km across, in which something was seen. */
export class CellSet {
  private readonly numbers = new Set<number>();

  mark(points: readonly GridPoint[]): void {
    for (const point of points) this.numbers.add(numberAt(point));
  }

  touches(points: readonly GridPoint[]): boolean {
    return points.some((point) => this.numbers.has(numberAt(point)));
  }

  /** Takes in short gaps between cells, such as a roadless mountain in a mapped county. */
  closeGaps(): void {
    for (const step of [1, SIDE, 1]) {
      for (const number of [...this.numbers]) {
        let gap = MAX_GAP_CELLS;
        while (gap > 0 && !this.numbers.has(number + (gap + 1) * step)) gap--;
        for (; gap > 0; gap--) this.numbers.add(number + gap * step);
      }
    }
  }

  /** One box for each unbroken run of cells along a row. Rows overlap, so that no seam shows. */
  boxes(): GridBox[] {
    const boxOf = (number: number): GridBox =>
      bufferedBox({ z, x: number % SIDE, y: Math.floor(number / SIDE) });
    return [...this.numbers]
      .filter((number) => !this.numbers.has(number - 1))
      .map((first) => {
        let last = first;
        while (this.numbers.has(last + 1)) last++;
        return boxOf(first).with(2, boxOf(last)[2]) as GridBox;
      });
  }
}
