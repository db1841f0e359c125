declare module 'fontnik' {
  export function range(
    options: { font: Buffer; start: number; end: number },
    done: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

declare module '@geo-maps/*' {
  export default function load(): { geometries: { coordinates: [number, number][][][] }[] };
}
