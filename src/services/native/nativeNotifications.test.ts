import { HOUR_MS } from '../../../domain/time';
import { mockNotifeeModule } from '../../../tests/support/notifeeModule';

const SOS_CONTENT = {
  channel: 'sos',
  title: 'SOS from Maya',
  body: 'Engine fire',
  target: { type: 'incomingSos', id: 'alert-1' },
};
const SOS_NOTIFICATION = { id: 'sos-1', data: { target: JSON.stringify(SOS_CONTENT.target) } };

function setUpNotifications(os, initialNotification = null) {
  const mock = mockNotifeeModule(os);
  mock.nativeModule.getInitialNotification.mockResolvedValue(initialNotification);
  return {
    ...mock,
    notifee: require('@notifee/react-native'),
    notifications: require('./nativeNotifications').createNativeNotifications(),
  };
}

async function showNotification(os, overrides = {}) {
  const { notifications, nativeModule } = setUpNotifications(os);
  await notifications.showNotification('sos-1', { ...SOS_CONTENT, ...overrides });
  return nativeModule.displayNotification.mock.lastCall[0];
}

describe('showNotification', () => {
  it('shows an SOS in red on Android', async () => {
    expect((await showNotification('android')).android.color).toBe('#DC2626');
  });

  it('shows an SOS as time-sensitive on iOS', async () => {
    expect((await showNotification('ios')).ios.interruptionLevel).toBe('timeSensitive');
  });

  it('stores the id and the target with the notification', async () => {
    expect(await showNotification('ios')).toMatchObject(SOS_NOTIFICATION);
  });

  it.each([
    ['sos', 'HIGH'],
    ['alerts', 'HIGH'],
    ['updates', 'DEFAULT'],
  ])('creates the Android channel %s with importance %s', async (channel, importance) => {
    const { notifications, nativeModule, notifee } = setUpNotifications('android');

    await notifications.showNotification('id', { ...SOS_CONTENT, channel });

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: channel, importance: notifee.AndroidImportance[importance] }),
    );
  });

  it.each([
    ['android', 'Depth &lt;3 ft &amp;<br>&lt;b&gt;'],
    ['ios', 'Depth <3 ft &\n<b>'],
  ])("keeps markup in a user's note as text on %s", async (os, expectedBody) => {
    expect((await showNotification(os, { body: 'Depth <3 ft &\n<b>' })).body).toBe(expectedBody);
  });

  it('accepts an empty body on Android', async () => {
    expect((await showNotification('android', { body: '' })).title).toBe(SOS_CONTENT.title);
  });
});

describe('scheduleNotification', () => {
  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, uses the alarm type %s', async (setting, alarmType) => {
    const { notifications, nativeModule, notifee } = setUpNotifications('android');
    const alarm = notifee.AndroidNotificationSetting[setting];
    nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });
    const triggerAt = Date.now() + HOUR_MS;

    await notifications.scheduleNotification('id', SOS_CONTENT, triggerAt);

    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: triggerAt,
      alarmManager: { type: notifee.AlarmType[alarmType] },
    });
  });

  it('rejects a time in the past', async () => {
    const { notifications } = setUpNotifications('ios');

    await expect(
      notifications.scheduleNotification('id', SOS_CONTENT, Date.now() - HOUR_MS),
    ).rejects.toThrow('future');
  });
});

describe('onPress', () => {
  const detail = { notification: SOS_NOTIFICATION };

  it('reports a press in the foreground', () => {
    const { notifications, notifee, emitForegroundEvent } = setUpNotifications('ios');
    const handler = jest.fn();
    notifications.onPress(handler);

    emitForegroundEvent({ type: notifee.EventType.PRESS, detail });

    expect(handler).toHaveBeenCalledWith(SOS_CONTENT.target);
  });

  it('holds a background press until a handler subscribes', async () => {
    const { notifications, notifee, emitBackgroundEvent } = setUpNotifications('android');
    const handler = jest.fn();
    await emitBackgroundEvent({ type: notifee.EventType.PRESS, detail });

    notifications.onPress(handler);

    expect(handler).toHaveBeenCalledWith(SOS_CONTENT.target);
  });

  it('reports the press that launched the Android app once', async () => {
    const { notifications } = setUpNotifications('android', detail);
    const handler = jest.fn();
    await new Promise(setImmediate);

    const unsubscribe = notifications.onPress(handler);
    unsubscribe();
    notifications.onPress(handler);

    expect(handler.mock.calls).toEqual([[SOS_CONTENT.target]]);
  });

  it.each([
    ['a dismissal', 'DISMISSED', SOS_NOTIFICATION],
    ['a press on a notification without a target', 'PRESS', { id: 'foreground-service' }],
  ])('ignores %s', (_title, eventType, notification) => {
    const { notifications, notifee, emitForegroundEvent } = setUpNotifications('android');
    const handler = jest.fn();
    notifications.onPress(handler);

    emitForegroundEvent({ type: notifee.EventType[eventType], detail: { notification } });

    expect(handler).not.toHaveBeenCalled();
  });
});
