import type { GazetteerEntry } from '../../domain/places/gazetteer';

export function buildPlace(name: string, overrides: Partial<GazetteerEntry> = {}): GazetteerEntry {
  return {
    name,
    kind: 'town',
    lat: 37.86,
    lon: -122.48,
    region: 'California, United States',
    regionCode: 'CA',
    ...overrides,
  };
}
