import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();

describe.each([
  'boatPhotos/owner',
  'accountDeletions/owner',
  'purchases/owner',
  'users/owner/rateLimits/inviteCode',
  'unknown/owner',
])('%s', path => {
  const CALLERS = ['owner', 'crew', 'stranger', null];

  beforeEach(() => storeDocuments({ [path]: { userId: 'owner' } }));

  it.each(CALLERS)('is not readable by caller %s', callerId =>
    assertFails(getDoc(doc(getClient(callerId), path))),
  );

  it.each(CALLERS)('is not writable by caller %s', callerId =>
    assertFails(setDoc(doc(getClient(callerId), path), { userId: callerId })),
  );

  it.each(CALLERS)('is not deletable by caller %s', callerId =>
    assertFails(deleteDoc(doc(getClient(callerId), path))),
  );

  it.each(CALLERS)('is not listed for caller %s', callerId =>
    assertFails(getDocs(doc(getClient(callerId), path).parent)),
  );
});
