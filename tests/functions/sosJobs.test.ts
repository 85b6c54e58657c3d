import { SOS_LIFETIME_MS, SOS_RETENTION_MS } from '../../domain/sos/sosAlert';
import { MINUTE_MS } from '../../domain/time';
import { getEntryReference, listEntries } from '../../functions/src/sos/sosDocuments';
import { endSosAlerts, purgeSosAlerts, repeatSosFanOut } from '../../functions/src/sos/sosJobs';
import { NOW } from '../support/builders';
import { buildIncomingSosEntry } from '../support/sosBuilders';
import { RESOLVED_PUSH_TITLE, setUpSosServer, SOS_PUSH_TITLE } from '../support/sosServer';

const { context, sendRequest, storeBoater, getAlert, listPushTitles } = setUpSosServer();
const EXPIRES_AT = NOW + SOS_LIFETIME_MS;

beforeEach(async () => {
  await storeBoater('boater', 1);
  await sendRequest({ note: 'Engine out' });
});

describe('repeatSosFanOut', () => {
  it('alerts a boat that came into range, once', async () => {
    await storeBoater('late', 2);

    await repeatSosFanOut(context, NOW + MINUTE_MS);
    await repeatSosFanOut(context, NOW + 2 * MINUTE_MS);

    expect(listPushTitles('late')).toEqual([SOS_PUSH_TITLE]);
  });

  it('completes a fan-out that stopped before its push', async () => {
    await storeBoater('recipient', 20);
    const entry = buildIncomingSosEntry({ isNotified: false });
    await getEntryReference(context.firestore, 'recipient', 'alert').set(entry);

    await repeatSosFanOut(context, NOW + MINUTE_MS);

    expect(listPushTitles('recipient')).toEqual([SOS_PUSH_TITLE]);
  });

  it('skips an alert that is due to expire', async () => {
    await storeBoater('late', 2, { recordedAt: EXPIRES_AT });

    await repeatSosFanOut(context, EXPIRES_AT);

    expect(listPushTitles('late')).toEqual([]);
  });
});

describe('endSosAlerts', () => {
  it('leaves an alert active before 12 hours', async () => {
    await endSosAlerts(context, EXPIRES_AT - 1);

    expect(await getAlert()).toMatchObject({ state: 'active' });
  });

  it('expires an alert at 12 hours', async () => {
    await endSosAlerts(context, EXPIRES_AT);

    expect(await getAlert()).toMatchObject({ state: 'expired', resolvedAt: null });
  });

  it('tells a recipient of the expiry once', async () => {
    await endSosAlerts(context, EXPIRES_AT);
    await endSosAlerts(context, EXPIRES_AT + MINUTE_MS);

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE, 'SOS from Sam Carter expired']);
  });

  it('tells the sender of the expiry', async () => {
    await endSosAlerts(context, EXPIRES_AT);

    expect(listPushTitles('owner')).toEqual(['Your SOS has expired']);
  });

  it('stops repeating the end notice a minute after the end', async () => {
    await sendRequest({ state: 'resolved' });

    await endSosAlerts(context, NOW + MINUTE_MS);

    expect(await getAlert()).toMatchObject({ isEndNoticePending: false });
  });

  it('sends the resolved notice to a recipient whom an overlapping fan-out added', async () => {
    await storeBoater('recipient', 20);
    await sendRequest({ state: 'resolved' });
    await getEntryReference(context.firestore, 'recipient', 'alert').set(buildIncomingSosEntry());

    await endSosAlerts(context, NOW + MINUTE_MS);

    expect(listPushTitles('recipient')).toEqual([RESOLVED_PUSH_TITLE]);
  });
});

describe('purgeSosAlerts', () => {
  beforeEach(() => sendRequest({ state: 'resolved' }));

  it('keeps the entries during the retention period', async () => {
    await purgeSosAlerts(context, NOW + SOS_RETENTION_MS - 1);

    expect(await listEntries(context.firestore, 'alert')).toHaveLength(1);
  });

  it('deletes the entries after the retention period', async () => {
    await purgeSosAlerts(context, NOW + SOS_RETENTION_MS);

    expect(await listEntries(context.firestore, 'alert')).toEqual([]);
  });

  it('keeps the state and removes the position and note', async () => {
    await purgeSosAlerts(context, NOW + SOS_RETENTION_MS);

    expect(await getAlert()).toMatchObject({ state: 'resolved', lat: null, note: null });
  });
});
