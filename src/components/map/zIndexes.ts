/** The draw order of lines and tiles. Polygons stay at 0, since Android ignores their `zIndex`. */
export const Z_INDEXES = {
  chartLine: 1,
  seamarkTiles: 2,
  areaOutline: 3,
  lineCasing: 4,
  line: 5,
} as const;
