import sharp from 'sharp';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import type { Coordinates } from '../../domain/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import { firestore, offsetByMiles, storePosition } from '../e2e/support';
import { PLUS_PLAN } from '../support/builders';

export const LONG_NAMES = {
  displayName: 'Maximiliana Featherstonehaughs',
  boatName: 'The Unsinkable Second Mortgage',
};

const BOAT_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="320">
  <rect width="800" height="320" fill="#BAE6FD"/><rect y="220" width="800" height="100" fill="#0369A1"/>
  <path d="M395 50V215H300ZM405 70V215H480Z" fill="#FFFFFF"/><path d="M290 225H500L470 255H315Z" fill="#1E293B"/>
</svg>`;

export async function createPhotoUrl() {
  const jpeg = await sharp(Buffer.from(BOAT_DRAWING)).jpeg().toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Returns a Plus user with two live members, a stale member and a member who does not share. */
export async function createCrewScene(
  createBoater: (overrides?: Partial<User>) => Promise<User>,
  center: Coordinates,
) {
  const crewPlan = { ...PLUS_PLAN, visibility: 'crew' } as const;
  const user = await createBoater(PLUS_PLAN);
  const maya = await createBoater({
    ...crewPlan,
    displayName: 'Maya Reyes',
    boatName: 'Second Wind',
    boatPhotoUrl: await createPhotoUrl(),
  });
  const jonah = await createBoater({ ...crewPlan, displayName: 'Jonah Ortiz', boatName: 'Petrel' });
  const staleMember = await createBoater({ ...crewPlan, ...LONG_NAMES });
  const dana = await createBoater({ displayName: 'Dana Wu' });

  const sharer = { user, shareLocation: true, trustedContact: true };
  await storeCrewPair(firestore, sharer, { user: dana });
  await storeCrewPair(
    firestore,
    { ...sharer, shareUntil: Date.now() + 4 * HOUR_MS },
    { user: jonah, shareLocation: true },
  );
  await storeCrewPair(firestore, { user }, { user: maya, shareLocation: true });
  await storeCrewPair(firestore, { user }, { user: staleMember, shareLocation: true });
  await storePosition(maya, { ...offsetByMiles(center, 1.9, 35), speedMph: 7.4, headingDeg: 330 });
  await storePosition(jonah, { ...offsetByMiles(center, 2, 320), speedMph: 3.1, headingDeg: 70 });
  await storePosition(staleMember, {
    ...offsetByMiles(center, 2.2, 190),
    recordedAt: Date.now() - 25 * MINUTE_MS,
  });
  return user;
}
