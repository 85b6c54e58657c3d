/** The draw order of lines and tiles. Polygons stay at 0, since Android ignores their `zIndex`. */
export const Z_INDEXES = { chartLine: 1, seamarkTiles: 2, lineCasing: 3, line: 4 } as const;
