import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { HOUR_MS } from '../../domain/time';
import { buildCrewMember, buildPosition, buildUser, NOW } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const OTHER_CALLERS = ['crew', 'stranger', null];

function writePosition(callerId: string | null, fields = {}) {
  return setDoc(doc(getClient(callerId), 'positions/owner'), { ...buildPosition(), ...fields });
}

it('denies a position before the profile exists', () => assertFails(writePosition('owner')));

describe('with a profile', () => {
  beforeEach(() =>
    storeDocuments({
      'users/owner': buildUser(),
      'crews/crew/members/owner': buildCrewMember({
        crewId: 'crew',
        userId: 'owner',
        isSharingWithOwner: true,
      }),
    }),
  );

  it('allows the owner', () => assertSucceeds(writePosition('owner')));

  it.each(OTHER_CALLERS)('denies caller %s', callerId => assertFails(writePosition(callerId)));

  it.each([
    { userId: 'stranger' },
    { lat: 91 },
    { lon: '-122' },
    { speedMph: -1 },
    { headingDeg: -1 },
    { geohashCell: 'zzzzz' },
    { displayName: 'S' },
    { plan: 'plus' },
  ])('denies %j', fields => assertFails(writePosition('owner', fields)));

  it('denies a visibility that differs from the profile', async () => {
    await storeDocuments({ 'users/owner': buildUser({ visibility: 'hidden' }) });

    await assertFails(writePosition('owner', { visibility: 'visible' }));
  });

  it('denies a fix dated 2 hours ahead', () =>
    assertFails(writePosition('owner', { recordedAt: Date.now() + 2 * HOUR_MS })));

  describe('and a stored position', () => {
    beforeEach(() => storeDocuments({ 'positions/owner': buildPosition() }));

    it('allows a newer fix', () => assertSucceeds(writePosition('owner', { recordedAt: NOW + 1 })));

    it('allows a retry of the same fix', () => assertSucceeds(writePosition('owner')));

    it('denies an older fix', () => assertFails(writePosition('owner', { recordedAt: NOW - 1 })));

    it.each(OTHER_CALLERS)('denies an update by caller %s', callerId =>
      assertFails(writePosition(callerId)),
    );

    it('allows deletion by the owner', () =>
      assertSucceeds(deleteDoc(doc(getClient('owner'), 'positions/owner'))));

    it.each(OTHER_CALLERS)('denies deletion by caller %s', callerId =>
      assertFails(deleteDoc(doc(getClient(callerId), 'positions/owner'))),
    );
  });
});
