/** The published types describe a tile index where the function takes single tiles. */
declare module 'vt-pbf' {
  interface Feature {
    type: number;
    id: number;
    geometry: number[][] | number[][][];
    /** A null value is not written. */
    tags: Record<string, string | null>;
  }

  export function fromGeojsonVt(
    layers: Record<string, { features: Feature[] }>,
    options: { version: number; extent: number },
  ): Uint8Array;
}
