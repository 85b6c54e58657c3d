import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { storeCrewPair } from '../../../dev/seed/storeCrewPair';
import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getPublicProfile, type User } from '../../../domain/user/user';
import { buildActivePlan } from '../../support/floatPlanBuilders';
import { firestore } from './backend';
import { openTab, pressButton } from './phone';

/** Stores an active plan, due in 2 h 15 min, and adds its `contacts` to the crew of `owner`. */
export async function storeFloatPlan(
  owner: User,
  contacts: User[],
  overrides: Partial<FloatPlan> = {},
) {
  const plan = buildActivePlan({
    ...getPublicProfile(owner),
    id: randomUUID(),
    userId: owner.id,
    notifyUserIds: contacts.map(({ id }) => id),
    activatedAt: Date.now() - 4 * HOUR_MS,
    expectedReturnAt: Date.now() + 135 * MINUTE_MS,
    ...overrides,
  });
  const reference = firestore.doc(`floatPlans/${plan.id}`);
  await Promise.all(contacts.map(user => storeCrewPair(firestore, { user: owner }, { user })));
  await reference.set(plan);
  return reference;
}

export async function openFloatPlans(page: Page) {
  await openTab(page, 'Trips');
  await pressButton(page, /^Float plans/);
}

export function pressFloatPlanChip(page: Page) {
  return pressButton(page, /^Float plan: /);
}

/** Answers the page's place searches as the server does past its rate limit. */
export function refusePlaceSearches(page: Page) {
  const message = 'That’s too many searches. Try again in 42 s.';
  const error = {
    status: 'FAILED_PRECONDITION',
    message,
    details: { reason: 'rate-limited', message },
  };
  return page.route('**/searchPlaces', route => route.fulfill({ status: 400, json: { error } }));
}
