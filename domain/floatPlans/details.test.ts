import { buildPlanDetails } from '../../tests/support/floatPlanBuilders';
import { floatPlanDetailsSchema } from './details';

function parseDetails(overrides: object) {
  return floatPlanDetailsSchema.safeParse({ ...buildPlanDetails(), ...overrides });
}

function buildPassengers(count: number) {
  return Array(count).fill({ name: 'Lee Park', phone: null });
}

it('accepts 20 passengers', () => {
  expect(parseDetails({ passengers: buildPassengers(20) }).success).toBe(true);
});

it.each([
  ['A plan holds up to 20 passengers.', { passengers: buildPassengers(21) }],
  ['Enter a name, or remove this passenger.', { passengers: [{ name: ' ', phone: null }] }],
  ['Enter feet, like 27.', { boatLengthFt: '8 m' }],
  ['Enter feet, like 27.', { boatLengthFt: '0' }],
  ['Use 500 characters or fewer.', { notes: 'n'.repeat(501) }],
  ['Check your phone’s time zone setting.', { timeZone: 'Atlantic/Atlantis' }],
])('reports "%s"', (expectedMessage, overrides) => {
  expect(parseDetails(overrides).error?.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['27', 27],
  [' 27 FT ', 27],
  ["27'", 27],
  ['16,5', 16.5],
  ['', null],
])('parses the boat length "%s" as %s', (boatLengthFt, expected) => {
  expect(parseDetails({ boatLengthFt }).data?.boatLengthFt).toBe(expected);
});

it('stores blank optional text as null', () => {
  expect(parseDetails({ boatColor: '  ' }).data?.boatColor).toBeNull();
});

it('removes a repeated contact', () => {
  expect(parseDetails({ notifyUserIds: ['dana', 'dana'] }).data?.notifyUserIds).toEqual(['dana']);
});

it('drops fields that only the server sets', () => {
  expect(parseDetails({ state: 'active', watcherIds: ['stranger'] }).data).toEqual(
    buildPlanDetails(),
  );
});
