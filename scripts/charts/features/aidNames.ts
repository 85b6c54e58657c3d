/** "Lighted Buoy 1", "Daybeacon19", 'Junction Buoy "SC"', "Light A (private)". */
const NUMBER_AFTER_TYPE_PATTERN =
  /(?:Buoy|Light|[Bb]eacon|[Mm]arker) ?"?([A-Z\d]{1,6})"?(?: \(.*\))?$/;

/** "Race Channel 19B", "Wreck Buoy WR 2". */
const TRAILING_NUMBER_PATTERN = /\b((?:WR )?\d{1,3}[A-Z]?)$/;

/** Removes repeated spaces, and the radio identifier that follows some names. */
export function normalizeAidName(name: string): string {
  return name
    .replace(/\W+MMSI\b.*/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Cells hold the number only at the end of the name. On a lateral mark, a trailing number is always
 * the painted one. On other aids it can be a station ID, so it must follow the type of the aid.
 */
export function parseAidNumber(name: string, isLateral: boolean): string | null {
  const match =
    NUMBER_AFTER_TYPE_PATTERN.exec(name) ?? (isLateral ? TRAILING_NUMBER_PATTERN.exec(name) : null);
  return match?.[1] ?? null;
}
