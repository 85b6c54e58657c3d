/** Markers keep their colours in both themes: the outline separates them from any map style. */
export const markerColors = {
  outline: '#FFFFFF',
  ownBoat: '#2563EB',
  stale: '#64748B',
  start: '#059669',
  end: '#1E3A8A',
};
