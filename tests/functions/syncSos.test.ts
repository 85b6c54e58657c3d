import { PLUS_REQUIRED } from '../../domain/refusal';
import { MINUTE_MS } from '../../domain/time';
import { retryPushDeliveries } from '../../functions/src/push/pushJobs';
import { syncSos } from '../../functions/src/sos/syncSos';
import { LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { sendConcurrentCalls } from '../support/concurrentCalls';
import { storeUser } from '../support/serverContext';
import { buildSosRequest, SOS_FIX } from '../support/sosBuilders';
import { RESOLVED_PUSH_TITLE, setUpSosServer, SOS_PUSH_TITLE } from '../support/sosServer';

jest.mock('firebase-functions/logger');

const { context, sendRequest, storeBoater, storeContact, getAlert, listPushTitles } =
  setUpSosServer();

describe('a public SOS', () => {
  it.each(['visible', 'crew', 'hidden'] as const)(
    'reaches a boater at 4 miles whose visibility is %s',
    async visibility => {
      await storeBoater('boater', 4, { visibility });

      await sendRequest();

      expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE]);
    },
  );

  it('does not reach a boater at 6 miles', async () => {
    await storeBoater('boater', 6);

    await sendRequest();

    expect(listPushTitles('boater')).toEqual([]);
  });

  it('reaches a boater across the antimeridian', async () => {
    await storeBoater('boater', 0, { lat: -17, lon: -179.99 });

    await sendRequest({ fix: { ...SOS_FIX, lat: -17, lon: 179.99 } });

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE]);
  });

  it('counts the boaters in range without the sender', async () => {
    await Promise.all([storeBoater('owner', 0), storeBoater('boater', 1)]);

    await sendRequest();

    expect(await getAlert()).toMatchObject({ inRangeCount: 1 });
  });

  it('is stored without a fix, with an unknown count', async () => {
    await sendRequest({ fix: null });

    expect(await getAlert()).toMatchObject({ state: 'active', lat: null, inRangeCount: null });
  });

  it('reaches boaters when its first fix arrives', async () => {
    await storeBoater('boater', 1);
    await sendRequest({ fix: null });

    await sendRequest({ revision: 2 });

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE]);
  });

  it('notifies once when two copies of the request overlap', async () => {
    await storeBoater('boater', 1);

    await sendConcurrentCalls([{}, {}], sendRequest);

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE]);
  });

  it('is accepted without the contacts that a free user requests', async () => {
    await storeContact('contact');

    const response = await sendRequest({ includesContacts: true });

    expect(response).toMatchObject({
      alert: { state: 'active', includesContacts: false },
      contactsRefusalMessage: 'Alerting trusted contacts needs Sternlight Plus.',
    });
  });

  it('reaches the contacts that a Plus user adds', async () => {
    await Promise.all([storeUser(context, PLUS_PLAN), storeContact('contact')]);
    await sendRequest();

    await sendRequest({ revision: 2, includesContacts: true });

    expect(listPushTitles('contact')).toEqual([SOS_PUSH_TITLE]);
  });
});

describe('a private SOS', () => {
  beforeEach(() => Promise.all([storeUser(context, PLUS_PLAN), storeContact('contact')]));

  it('reaches only the trusted contacts', async () => {
    await Promise.all([storeBoater('boater', 1), storeContact('crew', { trustedContact: false })]);

    await sendRequest({ kind: 'private' });

    expect(context.pushSender.sentMessages).toMatchObject([{ deviceToken: 'contact.phone' }]);
  });

  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('is refused for a %s user', async (_name, plan) => {
    await storeUser(context, plan);

    await expect(sendRequest({ kind: 'private' })).rejects.toMatchObject({ reason: PLUS_REQUIRED });
  });

  it('is refused without a trusted contact', async () => {
    await storeContact('contact', { trustedContact: false });

    await expect(sendRequest({ kind: 'private' })).rejects.toThrow('You have no trusted contacts.');
  });

  it('keeps updating after the plan lapses', async () => {
    await sendRequest({ kind: 'private' });
    await storeUser(context, LAPSED_PLAN);

    await sendRequest({ kind: 'private', revision: 2, fix: { ...SOS_FIX, lat: 38 } });

    expect(await getAlert()).toMatchObject({ state: 'active', lat: 38 });
  });

  it('reaches nearby boaters once it is made public', async () => {
    await storeBoater('boater', 1);
    await sendRequest({ kind: 'private' });

    await sendRequest({ kind: 'public', includesContacts: true, revision: 2 });

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE]);
  });
});

describe('resolving', () => {
  it('notifies a recipient who has left the range', async () => {
    await storeBoater('boater', 1);
    await sendRequest();
    await storeBoater('boater', 20);

    await sendRequest({ state: 'resolved', revision: 2 });

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE, RESOLVED_PUSH_TITLE]);
  });

  it('blocks a first request that arrives afterwards', async () => {
    await sendRequest({ state: 'resolved', revision: 2 });

    await sendRequest();

    expect(await getAlert()).toMatchObject({ state: 'resolved' });
  });

  it('cancels the retry of a failed SOS push', async () => {
    await storeBoater('boater', 1);
    context.pushSender.failingTokens.add('boater.phone');
    await sendRequest();
    context.pushSender.failingTokens.clear();

    await sendRequest({ state: 'resolved', revision: 2 });
    await retryPushDeliveries(context, NOW + MINUTE_MS);

    expect(listPushTitles('boater')).toEqual([RESOLVED_PUSH_TITLE]);
  });

  it("is refused for another user's alert", async () => {
    await Promise.all([storeUser(context, { id: 'stranger' }), sendRequest()]);
    const input = buildSosRequest({ state: 'resolved' });

    await expect(syncSos(context, { userId: 'stranger', input, now: NOW })).rejects.toMatchObject({
      reason: 'not-sender',
    });
  });
});

describe('a new alert id', () => {
  it("supersedes the sender's active alert without resolving it", async () => {
    await sendRequest();

    await sendRequest({ alertId: 'newer' });

    expect(await getAlert()).toMatchObject({ state: 'expired', supersededBy: 'newer' });
  });

  it('leaves one alert active when the requests of two devices overlap', async () => {
    const alertIds = ['phone', 'tablet'];

    await sendConcurrentCalls(alertIds, alertId => sendRequest({ alertId }));

    const alerts = await Promise.all(alertIds.map(alertId => getAlert(alertId)));
    expect(alerts.map(alert => alert?.state).sort()).toEqual(['active', 'expired']);
  });

  it('stays active when the first request of a replaced alert arrives late', async () => {
    await sendRequest({ alertId: 'newer', replacedAlertIds: ['alert'] });

    await sendRequest();

    expect(await getAlert('newer')).toMatchObject({ state: 'active' });
  });

  it('resolves the replaced alert when it is itself resolved', async () => {
    await sendRequest();

    await sendRequest({ alertId: 'newer', state: 'resolved', replacedAlertIds: ['alert'] });

    expect(await getAlert()).toMatchObject({ state: 'resolved' });
  });

  it("leaves another device's alert active when it is itself resolved", async () => {
    await sendRequest();

    await sendRequest({ alertId: 'newer', state: 'resolved' });

    expect(await getAlert()).toMatchObject({ state: 'active' });
  });
});
