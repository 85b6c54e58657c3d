import { buildFix } from '../../tests/support/builders';
import { buildActivePlan, buildDraftPlan } from '../../tests/support/floatPlanBuilders';
import { formatPlanSummary } from './summary';

it.each([
  "From: Sausalito Yacht Harbor, 37° 51.54' N, 122° 28.80' W",
  'Due back: 3:00 PM PDT on Wed, Jun 10',
  'Boat: Osprey, 27 ft sailboat, white hull',
  'People aboard: 3',
  'Passenger: Lee Park, (415) 555-0177',
  'If you have not heard from Sam Carter by 3:15 PM PDT on Wed, Jun 10',
])('includes "%s"', expectedText => {
  expect(formatPlanSummary(buildActivePlan())).toContain(expectedText);
});

it('omits a detail that was not entered', () => {
  expect(formatPlanSummary(buildActivePlan({ boatRegistration: null }))).not.toContain(
    'Registration',
  );
});

it('says that a draft is not watched', () => {
  expect(formatPlanSummary(buildDraftPlan())).toContain('not watching');
});

it('includes the last position of an overdue plan with its time', () => {
  const plan = buildActivePlan({ state: 'overdue', lastPosition: buildFix() });

  expect(formatPlanSummary(plan)).toContain("37° 49.80' N, 122° 25.80' W at 11:00 AM PDT");
});

it('asks for no calls about a closed plan', () => {
  expect(formatPlanSummary(buildActivePlan({ state: 'returned' }))).not.toContain('coast guard');
});
