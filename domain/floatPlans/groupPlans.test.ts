import { NOW } from '../../tests/support/builders';
import { buildActivePlan, buildDraftPlan } from '../../tests/support/floatPlanBuilders';
import { groupPlans } from './groupPlans';

it('lists an overdue watched plan before every other plan', () => {
  const ownPlans = [buildDraftPlan({ id: 'draft' }), buildActivePlan({ id: 'own' })];
  const watchedPlans = [
    buildActivePlan({ id: 'returned', state: 'returned' }),
    buildActivePlan({ id: 'watched' }),
    buildActivePlan({ id: 'overdue', state: 'overdue' }),
  ];

  const planIds = groupPlans(ownPlans, watchedPlans, NOW).flatMap(({ data }) =>
    data.map(({ id }) => id),
  );

  expect(planIds).toEqual(['overdue', 'own', 'watched', 'draft', 'returned']);
});

it('returns no section without plans', () => {
  expect(groupPlans([], [], NOW)).toEqual([]);
});
