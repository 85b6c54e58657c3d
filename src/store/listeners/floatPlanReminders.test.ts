import { setImmediate as flushPromises } from 'node:timers/promises';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { closePlan, extendPlan } from '../../../domain/floatPlans/transitions';
import { HOUR_MS } from '../../../domain/time';
import { buildUser, NOW } from '../../../tests/support/builders';
import {
  buildActivePlan,
  OVERDUE_AT,
  RETURN_AT,
  WARNING_AT,
} from '../../../tests/support/floatPlanBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { selectPendingCommands } from '../slices/commandsSlice';
import { permissionsChecked } from '../slices/deviceSlice';
import { ownPlansReceived, watchedPlansReceived } from '../slices/floatPlansSlice';
import { startFloatPlanReminders } from './floatPlanReminders';

jest.mock('../../utils/log');

const PLAN = buildActivePlan();

async function startPhone(userId: string) {
  const runtime = await createTestRuntime({ user: buildUser({ id: userId }) });
  const {
    store,
    services: { notifications },
  } = runtime;
  startFloatPlanReminders(runtime);
  return {
    store,
    notifications,
    listTriggerTimes: () => notifications.entries.getValue().map(({ triggerAt }) => triggerAt),
    listReceipts: () => selectPendingCommands(store.getState()).map(({ input }) => input),
    async receivePlan(plan: FloatPlan) {
      store.dispatch(
        plan.userId === userId ? ownPlansReceived([plan]) : watchedPlansReceived([plan]),
      );
      await flushPromises();
    },
  };
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

it('reminds the owner at the warning time and the return time', async () => {
  const phone = await startPhone('owner');

  await phone.receivePlan(PLAN);

  expect(phone.listTriggerTimes()).toEqual([WARNING_AT, RETURN_AT]);
});

it('tells a contact to check at the overdue time', async () => {
  const phone = await startPhone('contact');

  await phone.receivePlan(PLAN);

  expect(phone.notifications.entries.getValue()[0]).toMatchObject({
    title: 'Check on Sam Carter',
    triggerAt: OVERDUE_AT,
  });
});

it('skips a reminder whose time has passed', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(WARNING_AT);
  const phone = await startPhone('owner');

  await phone.receivePlan(PLAN);

  expect(phone.listTriggerTimes()).toEqual([RETURN_AT]);
});

it('moves the reminders with the return time', async () => {
  const phone = await startPhone('owner');
  await phone.receivePlan(PLAN);

  await phone.receivePlan(extendPlan(PLAN, RETURN_AT + HOUR_MS, NOW + 1));

  expect(phone.listTriggerTimes()).toEqual([WARNING_AT + HOUR_MS, RETURN_AT + HOUR_MS]);
});

it('cancels the reminders of a closed plan', async () => {
  const phone = await startPhone('contact');
  await phone.receivePlan(PLAN);

  await phone.receivePlan(closePlan(PLAN, 'returned', NOW));

  expect(phone.listTriggerTimes()).toEqual([]);
});

describe('a contact’s receipt', () => {
  it('is queued once the reminders are scheduled', async () => {
    const phone = await startPhone('contact');

    await phone.receivePlan(PLAN);

    expect(phone.listReceipts()).toEqual([{ planId: PLAN.id, expectedReturnAt: RETURN_AT }]);
  });

  it('is not queued when notifications are blocked', async () => {
    const phone = await startPhone('contact');
    phone.store.dispatch(permissionsChecked({ notifications: 'blocked' }));

    await phone.receivePlan(PLAN);

    expect(phone.listReceipts()).toEqual([]);
  });

  it('is not queued when scheduling fails', async () => {
    const phone = await startPhone('contact');
    jest.spyOn(phone.notifications, 'scheduleNotification').mockRejectedValue(new Error('Failed'));

    await phone.receivePlan(PLAN);

    expect(phone.listReceipts()).toEqual([]);
  });
});
