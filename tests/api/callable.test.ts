import { FUNCTIONS_BASE_URL } from '../../dev/emulators';
import { setBoatPhotoEndpoint } from '../../domain/user/boatPhoto';
import { callEndpoint, callFunction } from '../../src/api/request';
import { createUserWithLogin, firestore } from '../e2e/support/backend';
import { openEmulatorPhone, type EmulatorPhone } from '../support/emulatorPhone';

let phone: EmulatorPhone;

beforeAll(async () => {
  phone = await openEmulatorPhone(await createUserWithLogin());
});
afterAll(() => Promise.all([phone.close(), firestore.terminate()]));

it('rejects a signed-out caller', async () => {
  const response = await fetch(`${FUNCTIONS_BASE_URL}/setVisibility`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: { visibility: 'visible' } }),
  });

  expect(response.status).toBe(401);
});

it('refuses input that does not match the schema', async () => {
  const call = callFunction(phone.services.firebase, 'setVisibility', {
    visibility: 'public',
    requestedAt: Date.now(),
  });

  await expect(call).rejects.toMatchObject({ reason: 'invalid-input' });
});

it('delivers the reason and message of a refusal to the app', async () => {
  const call = callEndpoint(phone.services.firebase, setBoatPhotoEndpoint, { imageBase64: '' });

  await expect(call).rejects.toMatchObject({
    reason: 'plus-required',
    message: 'This needs Sternlight Plus.',
  });
});
