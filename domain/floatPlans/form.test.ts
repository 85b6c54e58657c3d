import { NOW } from '../../tests/support/builders';
import {
  buildActivePlan,
  buildDraftPlan,
  buildPlanDetails,
  RETURN_AT,
} from '../../tests/support/floatPlanBuilders';
import { DAY_MS } from '../time';
import { createFormValues, floatPlanFormSchema } from './form';

const NO_SOURCES = {
  plan: null,
  rememberedDetails: null,
  trustedContactIds: [],
  timeZone: 'America/Los_Angeles',
};

it('gives back the details of an unedited plan', () => {
  const values = createFormValues({ ...NO_SOURCES, plan: buildDraftPlan() }, NOW + DAY_MS);

  expect(floatPlanFormSchema.parse(values)).toEqual(buildPlanDetails());
});

it('reuses a closed plan with a new return time', () => {
  const plan = buildActivePlan({ state: 'returned' });

  const values = createFormValues({ ...NO_SOURCES, plan }, NOW + DAY_MS);

  expect(floatPlanFormSchema.parse(values)).toEqual(
    buildPlanDetails({ expectedReturnAt: RETURN_AT + DAY_MS }),
  );
});

it('starts a new plan with the remembered details', () => {
  const values = createFormValues({ ...NO_SOURCES, rememberedDetails: buildPlanDetails() }, NOW);

  expect(values).toMatchObject({ skipperPhone: '(415) 555-0142', boatLengthFt: '27' });
});

it('starts a new plan with the trusted contacts', () => {
  const values = createFormValues({ ...NO_SOURCES, trustedContactIds: ['dana'] }, NOW);

  expect(values.notifyUserIds).toEqual(['dana']);
});

it('requires both ends of the route', () => {
  const { error } = floatPlanFormSchema.safeParse(createFormValues(NO_SOURCES, NOW));

  expect(error?.issues.map(({ message }) => message)).toEqual([
    'Choose where you leave from.',
    'Choose where you’re going.',
  ]);
});
