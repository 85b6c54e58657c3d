import type { Page } from '@playwright/test';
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
  updatePhone,
} from '../e2e/support';
import { captureScreen } from './captureScreen';
import { createCrewScene, LONG_NAMES } from './crewScene';
import { BAY_LOCK } from './locks';
import { stallNewListeners } from './stallNewListeners';

/** Off Hunters Point. */
const CENTER = { lat: 37.7, lon: -122.33 };

async function openBoatCard(page: Page, displayName: string) {
  await pressButton(page, /^Nearby boats/);
  await page.getByRole('dialog').getByRole('button', { name: displayName }).click();
}

test('boats on the map', BAY_LOCK, async ({ createBoater, openPhone }) => {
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

  await pressButton(page, /^Nearby boats/);
  await captureScreen(page, 'boats-list');
  await pressButton(page, 'Close');
  await openBoatCard(page, 'Priya Nair');
  await captureScreen(page, 'boats-nearby-card');
  await pressButton(page, 'Close');
  await openBoatCard(page, LONG_NAMES.displayName);
  await captureScreen(page, 'boats-stale-card');
  await pressButton(page, 'Close');
  await openBoatCard(page, 'Maya Reyes');
  await captureScreen(page, 'boats-crew-card');
  await pressButton(page, 'Follow');
  await pressButton(page, 'Close');
  await captureScreen(page, 'boats-following');
});

test('a crowded cell, with course vectors', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const user = await createCrewScene(createBoater, CENTER);
  await Promise.all(
    range(MAX_BOATS_PER_CELL).map(async index =>
      storePosition(await createBoater(), offsetByMiles(CENTER, 0.7 + index / 1000)),
    ),
  );
  const page = await openPhone(user, { gps: { ...CENTER, speedMph: 2.2, headingDeg: 48 } });
  await pressButton(page, 'Map layers');
  await page.getByRole('switch', { name: 'Marine traffic' }).click();
  await pressButton(page, 'Close');
  await getText(page, 'Busy area').waitFor();
  await captureScreen(page, 'boats-crowded-with-vectors');
});

test('before the first query', async ({ area, createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), { gps: null });
  await pressButton(page, /^Nearby boats/);
  await captureScreen(page, 'boats-list-no-position');
  await stallNewListeners(page);
  await updatePhone(page, { gps: { ...area, speedMph: 0, headingDeg: 0 } });
  await getText(page, 'Looking for boats…').waitFor();
  await captureScreen(page, 'boats-list-loading');
});

test('no boats nearby', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await pressButton(page, 'Nearby boats: 0');
  await captureScreen(page, 'boats-list-empty');
  await updatePhone(page, { network: 'offline' });
  await captureScreen(page, 'boats-list-offline');
});
