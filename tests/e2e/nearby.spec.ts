import { MINUTE_MS } from '../../domain/time';
import {
  expect,
  getButton,
  getText,
  offsetByMiles,
  pressButton,
  storePosition,
  test,
  updatePhone,
} from './support';

test('acceptance 2: two visible users 3 miles apart see each other with name and mph', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const samPage = await openPhone(await createBoater());
  const kenPage = await openPhone(await createBoater({ displayName: 'Ken Tanaka' }), {
    gps: { ...offsetByMiles(area, 3), speedMph: 5.6, headingDeg: 90 },
  });

  await expect(getButton(samPage, /^Ken Tanaka, nearby/)).toHaveText(/Ken\s*5\.6 mph/);
  await expect(getButton(kenPage, /^Sam Carter, nearby/)).toHaveText(/Sam\s*0\.0 mph/);
});

test('a boat at 5.1 miles is absent while one at 4.9 miles is shown', async ({
  area,
  createBoater,
  openPhone,
}) => {
  await storePosition(await createBoater({ displayName: 'Ken Tanaka' }), offsetByMiles(area, 4.9));
  await storePosition(
    await createBoater({ displayName: 'Priya Nair' }),
    offsetByMiles(area, 5.1, 180),
  );

  const page = await openPhone(await createBoater());

  await expect(getButton(page, 'Nearby boats: 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /, nearby, / })).toHaveText([/Ken/]);
});

test('a marker across the antimeridian opens a card with the short distance', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const gps = { lat: area.lat, lon: 179.99 };
  await storePosition(
    await createBoater({ displayName: 'Ken Tanaka' }),
    offsetByMiles(gps, 1.3, 90),
  );
  const page = await openPhone(await createBoater(), { gps });

  await pressButton(page, /^Ken Tanaka, nearby/);

  await expect(
    getText(page, /6\.2 mph\s*Speed\s*048° NE\s*Heading\s*1\.3 mi\s*Away/),
  ).toBeVisible();
});

test('a nearby marker greys and then leaves without a new snapshot', async ({
  area,
  createBoater,
  openPhone,
}) => {
  await storePosition(await createBoater({ displayName: 'Ken Tanaka' }), offsetByMiles(area, 1));
  const page = await openPhone(await createBoater(), {
    preparePage: ({ clock }) => clock.install(),
  });
  const marker = getButton(page, /^Ken Tanaka, nearby/);
  await expect(marker).toHaveText(/mph$/);

  await page.clock.fastForward(6 * MINUTE_MS);
  await expect(marker).toHaveText(/mph · \d min$/);

  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(marker).toBeHidden();
});

test('a boat that arrives during an outage shows when the connection returns', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await getButton(page, 'Nearby boats: 0').waitFor();
  await updatePhone(page, { network: 'offline' });
  await storePosition(await createBoater(), offsetByMiles(area, 1));

  await updatePhone(page, { network: 'online' });

  await expect(getButton(page, 'Nearby boats: 1')).toBeVisible();
});

test('a launch with no connection shows nearby boats once it has one', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await updatePhone(page, { network: 'offline' });
  await page.reload();
  await getButton(page, 'SOS').waitFor();
  await storePosition(await createBoater(), offsetByMiles(area, 1));

  await updatePhone(page, { network: 'online' });

  await expect(getButton(page, 'Nearby boats: 1')).toBeVisible();
});
