export const Z_INDEXES = {
  coastlineOutline: 0,
  coastlineFill: 1,
  chartShape: 2,
  chartMarker: 3,
  track: 4,
  boat: 5,
};
