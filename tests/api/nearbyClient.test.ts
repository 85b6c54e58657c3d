import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';

import { createUserWithLogin, firestore } from '../e2e/support/backend';
import { openEmulatorPhone, type EmulatorPhone } from '../support/emulatorPhone';

let phone: EmulatorPhone;

function waitForAuthState(auth: Auth, isSignedIn: boolean) {
  return new Promise<void>(resolve =>
    onAuthStateChanged(auth, user => (user !== null) === isSignedIn && resolve()),
  );
}

beforeEach(async () => {
  phone = await openEmulatorPhone(await createUserWithLogin());
  await waitForAuthState(phone.services.firebase.nearby.auth, true);
});
afterEach(() => phone.close());
afterAll(() => firestore.terminate());

it('signs in as the user of the main client', () => {
  expect(phone.services.firebase.nearby.auth.currentUser?.uid).toBe(phone.user.id);
});

it('signs out with the main client', async () => {
  const { auth, nearby } = phone.services.firebase;

  await signOut(auth);
  await waitForAuthState(nearby.auth, false);

  expect(nearby.auth.currentUser).toBeNull();
});
