export const MPH_PER_MPS = 2.23694;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;
export const METERS_PER_FOOT = 0.3048;
