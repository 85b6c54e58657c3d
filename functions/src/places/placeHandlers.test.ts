import { range } from 'es-toolkit';

import { createGazetteer } from '../../../domain/places/gazetteer';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { NOW } from '../../../tests/support/builders';
import { buildPlace } from '../../../tests/support/placeBuilders';
import {
  createPlacesContext,
  lookUpPlaceName,
  MAX_PLACE_REQUESTS_PER_MINUTE,
  searchPlaces,
} from './placeHandlers';

const COORDINATES = { lat: 37.868, lon: -122.436 };
const NAME = 'Ayala Cove';
const GAZETTEER = createGazetteer([buildPlace(NAME, { ...COORDINATES, kind: 'cove' })]);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['searchPlaces', searchPlaces, { query: 'ayala', near: null }, { places: [{ name: NAME }] }],
  ['lookUpPlaceName', lookUpPlaceName, COORDINATES, { name: NAME }],
])('%s at a user’s rate limit', (_name, handler, input, expectedResponse) => {
  let context;

  function sendRequest(userId = 'owner') {
    return handler(context, { userId, input, now: Date.now() });
  }

  beforeEach(() => {
    context = createPlacesContext({ loadGazetteer: () => GAZETTEER });
    return Promise.all(range(MAX_PLACE_REQUESTS_PER_MINUTE).map(() => sendRequest()));
  });

  it('refuses that user and names the delay', async () => {
    jest.advanceTimersByTime(18 * SECOND_MS);

    await expect(sendRequest()).rejects.toMatchObject({
      reason: 'rate-limited',
      message: 'That’s too many searches. Try again in 42 s.',
    });
  });

  it('answers that user after a minute', async () => {
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await sendRequest()).toMatchObject(expectedResponse);
  });

  it('answers another user', async () => {
    expect(await sendRequest('stranger')).toMatchObject(expectedResponse);
  });
});
