import { removeCrewMember } from '../../functions/src/crew/removeCrewMember';
import { removeFloatPlanContact } from '../../functions/src/floatPlans/removeContact';
import {
  deleteFloatPlansData,
  updateFloatPlansProfileCopies,
} from '../../functions/src/floatPlans/userData';
import { buildUser, NOW } from '../support/builders';
import { buildActivePlan, buildDraftPlan } from '../support/floatPlanBuilders';
import { setUpFloatPlanContext } from '../support/floatPlanContext';

const { context, storePlan, readPlan, listPushTitles } = setUpFloatPlanContext();

beforeEach(() => storePlan(buildActivePlan({ receiptUserIds: ['contact'] })));

describe('removeFloatPlanContact', () => {
  it('removes the contact from the plan', async () => {
    await removeFloatPlanContact(context, 'owner', 'contact', NOW);

    expect(await readPlan()).toMatchObject({
      notifyUserIds: [],
      watcherIds: [],
      receiptUserIds: [],
    });
  });

  it('warns the owner when no contact is left', async () => {
    await removeFloatPlanContact(context, 'owner', 'contact', NOW);

    expect(listPushTitles('owner')).toEqual(['Nobody is watching your float plan']);
  });

  it.each([
    ['another contact is left', buildActivePlan({ notifyUserIds: ['contact', 'crew'] })],
    ['the plan is a draft', buildDraftPlan()],
  ])('does not warn when %s', async (_description, plan) => {
    await storePlan(plan);

    await removeFloatPlanContact(context, 'owner', 'contact', NOW);

    expect(listPushTitles('owner')).toEqual([]);
  });

  it('leaves the plans of other owners unchanged', async () => {
    await removeFloatPlanContact(context, 'crew', 'contact', NOW);

    expect((await readPlan()).watcherIds).toEqual(['contact']);
  });
});

it.each([
  ['owner', 'contact'],
  ['contact', 'owner'],
])(
  'ends the contact’s access when the %s removes the %s from the crew',
  async (userId, memberId) => {
    await removeCrewMember(context, { userId, input: { memberId }, now: NOW });

    expect((await readPlan()).watcherIds).toEqual([]);
  },
);

describe('deleteFloatPlansData', () => {
  it('deletes the user’s plans', async () => {
    await deleteFloatPlansData(context, 'owner', NOW);

    expect(await readPlan()).toBeUndefined();
  });

  it('removes the user’s id from the plans of other owners', async () => {
    await deleteFloatPlansData(context, 'contact', NOW);

    expect(JSON.stringify(await readPlan())).not.toContain('contact');
  });
});

it('copies a changed profile into the owner’s plans', async () => {
  const names = { displayName: 'Sam Rivera', boatName: 'Tern' };

  await updateFloatPlansProfileCopies(context, buildUser(names));

  expect(await readPlan()).toMatchObject(names);
});
