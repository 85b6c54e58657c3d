/** Range access to the bundled PMTiles archive. */
export interface ChartStorage {
  /** Returns fewer than `length` bytes at the end of the archive. Rejects when none is bundled. */
  readRange(offset: number, length: number): Promise<ArrayBuffer>;
}
