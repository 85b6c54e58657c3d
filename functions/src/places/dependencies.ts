export interface PlacesDependencies {}

export function createPlacesDependencies(): PlacesDependencies {
  return {};
}
