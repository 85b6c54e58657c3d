import { readFileSync } from 'node:fs';
import path from 'node:path';

import { round } from 'es-toolkit';

import { replayFixes } from '../../domain/trips/replayFixes';
import { parseTrackCsv } from './parseTrackCsv';

function printTripTotals(filePath: string | undefined): void {
  if (filePath === undefined) {
    throw new Error('Usage: npm run replay -- FILE.csv');
  }
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const fixes = parseTrackCsv(
    readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8'),
  );
  const { pointCount, distanceNm, maxSpeedMph } = replayFixes(fixes).totals;
  console.log(
    JSON.stringify({
      pointCount,
      distanceNm: round(distanceNm, 3),
      maxSpeedMph: round(maxSpeedMph, 2),
    }),
  );
}

try {
  printTripTotals(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
