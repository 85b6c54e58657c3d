import { PLUS_PLAN } from '../support/builders';
import { expect, getField, getText, pressButton, storePosition, test } from './support';
import { openFloatPlans, refusePlaceSearches } from './support/floatPlans';
import { storeShareLink } from './support/shareLinks';

test('a refused place search shows the reason', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(PLUS_PLAN));
  await openFloatPlans(page);
  await pressButton(page, 'New float plan');
  await pressButton(page, /^Departure/);
  await refusePlaceSearches(page);

  await getField(page, 'Place or coordinates').fill('Tiburon');

  await expect(getText(page, /too many searches\. Try again in 42\ss/)).toBeVisible();
});

test('a refused viewer poll shows the reason', async ({ area, createBoater, page }) => {
  const owner = await createBoater();
  const link = await storeShareLink(owner);
  await storePosition(owner, area);
  await page.goto(link.url);
  await expect(getText(page, /^Live$/)).toBeVisible();

  await page.route('**/updates*', route => route.fulfill({ status: 429 }));

  await expect(getText(page, /Too many requests from your network/)).toBeVisible();
});
