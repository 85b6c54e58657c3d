/**
 * Resets the module registry and mocks Notifee's native module for `os`. Modules required afterwards
 * use Notifee's real JavaScript, which validates each notification, channel and trigger.
 */
export function mockNotifeeModule(os: 'android' | 'ios') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules } = require('react-native');
  require('./nativePlatform').setPlatform(os);

  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    stopForegroundService: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue({ android: { alarm: 1 } }),
  };
  NativeModules.NotifeeApiModule = nativeModule;

  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((taskKey, provider) => taskProviders.set(taskKey, provider));

  return {
    nativeModule,
    emitForegroundEvent: event => DeviceEventEmitter.emit('app.notifee.notification-event', event),
    emitBackgroundEvent: event => taskProviders.get('app.notifee.notification-event')()(event),
    runForegroundServiceTask: () =>
      taskProviders.get('app.notifee.foreground-service-headless-task')()({}),
  };
}
