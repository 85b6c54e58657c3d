import type { Firestore } from 'firebase-admin/firestore';

import { PLUS_REQUIRED, RefusalError } from '../../../domain/refusal';
import type { SosAlert } from '../../../domain/sos/sosAlert';
import {
  isRequestingContacts,
  type SosRequest,
  type SosResponse,
} from '../../../domain/sos/sosEndpoints';
import { hasPlus, type User } from '../../../domain/user/user';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { fanOutSos } from './fanOutSos';
import { sendSosEndNotice } from './sendSosEndNotice';
import { listTrustedContactIds } from './sosAudience';
import { getAlertCollection } from './sosDocuments';
import { storeSosRequest } from './storeSosRequest';

/** Only this step depends on the plan, so a lapse never ends an SOS or blocks "I'm safe". */
function isAddingContacts(request: SosRequest, storedAlert: SosAlert | undefined): boolean {
  return (
    request.state === 'active' && isRequestingContacts(request) && !storedAlert?.includesContacts
  );
}

async function findContactsRefusal(
  firestore: Firestore,
  sender: User,
  now: number,
): Promise<RefusalError | null> {
  if (!hasPlus(sender, now)) {
    return new RefusalError(PLUS_REQUIRED, 'Alerting trusted contacts needs Sternlight Plus.');
  }
  const contactIds = await listTrustedContactIds(firestore, sender.id);
  return contactIds.length === 0
    ? new RefusalError('no-trusted-contacts', 'You have no trusted contacts.')
    : null;
}

/** Stores the sender's SOS and notifies its audience. A public SOS is accepted on any plan. */
export async function syncSos(
  context: ServerContext,
  { userId, input, now }: CallRequest<SosRequest>,
): Promise<SosResponse> {
  const { firestore } = context;
  const [sender, storedSnapshot] = await Promise.all([
    requireUser(firestore, userId),
    getAlertCollection(firestore).doc(input.alertId).get(),
  ]);
  const contactsRefusal = isAddingContacts(input, storedSnapshot.data())
    ? await findContactsRefusal(firestore, sender, now)
    : null;
  if (contactsRefusal !== null && input.kind === 'private') {
    throw contactsRefusal;
  }
  const contactsRefusalMessage = contactsRefusal?.message ?? null;
  const request = contactsRefusal === null ? input : { ...input, includesContacts: false };

  const alert = await storeSosRequest(firestore, sender, request, now);
  if (alert.state === 'active') {
    return { alert: await fanOutSos(context, alert, now), contactsRefusalMessage };
  }
  if (alert.isEndNoticePending) {
    await sendSosEndNotice(context, alert, now);
  }
  return { alert, contactsRefusalMessage };
}
