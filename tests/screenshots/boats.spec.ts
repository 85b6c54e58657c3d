import { range } from 'es-toolkit';

import { MAX_BOATS_PER_CELL } from '../../domain/nearby/nearby';
import { MINUTE_MS } from '../../domain/time';
import {
  getButton,
  getText,
  offsetByMiles,
  pressButton,
  storePosition,
  test,
} from '../e2e/support';
import { captureScreen } from './captureScreen';
import { createCrewScene } from './crewScene';

/** Off Hunters Point: charted, and over 5 miles from the boats of other screenshots. */
const CENTER = { lat: 37.7, lon: -122.33 };
/** Out of range of `CENTER`, since the two tests can run at the same time. */
const CROWD_CENTER = { lat: 37.6, lon: -122.22 };

test('boats on the map', async ({ createBoater, openPhone }) => {
  const user = await createCrewScene(createBoater, CENTER);
  const page = await openPhone(user, { gps: { ...CENTER, speedMph: 2.2, headingDeg: 48 } });
  await storePosition(await createBoater({ displayName: 'Priya Nair', boatName: 'Kestrel' }), {
    ...offsetByMiles(CENTER, 1.5, 140),
    speedMph: 18,
    headingDeg: 150,
  });
  await storePosition(await createBoater({ displayName: 'Luis Ferreira' }), {
    ...offsetByMiles(CENTER, 1.7, 250),
    speedMph: 2,
    recordedAt: Date.now() - 6 * MINUTE_MS,
  });
  await getButton(page, /^Luis Ferreira, nearby/).waitFor();
  await captureScreen(page, 'boats-markers');

  await pressButton(page, /^Priya Nair, nearby/);
  await captureScreen(page, 'boats-nearby-card');
  await pressButton(page, 'Close');
  await pressButton(page, /^Maximiliana Featherstonehaughs, crew/);
  await captureScreen(page, 'boats-stale-card');
  await pressButton(page, 'Close');
  await pressButton(page, /^Maya Reyes, crew/);
  await captureScreen(page, 'boats-crew-card');
});

test('a crowded cell, with course vectors', async ({ createBoater, openPhone }) => {
  const user = await createCrewScene(createBoater, CROWD_CENTER);
  await Promise.all(
    range(MAX_BOATS_PER_CELL).map(async index =>
      storePosition(await createBoater(), offsetByMiles(CROWD_CENTER, 0.7 + index / 1000)),
    ),
  );
  const page = await openPhone(user, { gps: { ...CROWD_CENTER, speedMph: 2.2, headingDeg: 48 } });
  await pressButton(page, 'Map layers');
  await page.getByRole('switch', { name: 'Marine traffic' }).click();
  await pressButton(page, 'Close');
  await pressButton(page, /^\d crew /);
  await getText(page, 'Busy area').waitFor();
  await captureScreen(page, 'boats-crowded-with-vectors');
});
