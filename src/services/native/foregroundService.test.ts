import { mockNotifeeModule } from '../../../tests/support/notifeeModule';

const FOREGROUND_SERVICE_TYPE_LOCATION = 8;

function setUpService(os) {
  const mock = mockNotifeeModule(os);
  return { ...mock, service: require('./foregroundService').registerForegroundService() };
}

function isSettled(promise) {
  const nextTick = new Promise(resolve => setImmediate(resolve, false));
  return Promise.race([promise.then(() => true), nextTick]);
}

it('starts a foreground service of the location type', async () => {
  const { service, nativeModule } = setUpService('android');

  await service.start('trip');

  expect(nativeModule.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_LOCATION],
  });
});

it('keeps the headless task open when an SOS starts during a trip', async () => {
  const { service, runForegroundServiceTask } = setUpService('android');
  await service.start('trip');
  const task = runForegroundServiceTask();

  await service.start('sos');

  expect(await isSettled(task)).toBe(false);
});

it('finishes the headless task on stop', async () => {
  const { service, runForegroundServiceTask } = setUpService('android');
  await service.start('trip');
  const task = runForegroundServiceTask();

  await service.stop();

  expect(await isSettled(task)).toBe(true);
});

it('finishes a headless task that begins after stop', async () => {
  const { service, runForegroundServiceTask } = setUpService('android');
  await service.start('trip');
  await service.stop();

  expect(await isSettled(runForegroundServiceTask())).toBe(true);
});

it('stops the native service once for repeated stops', async () => {
  const { service, nativeModule } = setUpService('android');
  await service.start('trip');

  await service.stop();
  await service.stop();

  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('shows no notification on iOS', async () => {
  const { service, nativeModule } = setUpService('ios');

  await service.start('trip');

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});
