import { buildHazard } from '../../tests/support/alertBuilders';
import { createHazardAlert, hazardFormSchema, syncHazardReportEndpoint } from './hazardReport';

const { inputSchema } = syncHazardReportEndpoint;

it.each([
  [{ type: undefined }, 'Choose what you saw.'],
  [{ note: 'x'.repeat(141) }, 'Use 140 characters or fewer.'],
  [{ type: 'other', note: '  ' }, 'Say what the hazard is.'],
  [{ coordinates: undefined }, 'Pick the position on the map.'],
])('rejects a hazard with %p', (fields, expectedMessage) => {
  const { error } = inputSchema.safeParse({
    alertId: 'hazard-1',
    hazard: { ...buildHazard(), ...fields },
  });

  expect(error?.issues[0].message).toBe(expectedMessage);
});

it('rejects the id of a weather alert', () => {
  expect(inputSchema.safeParse({ alertId: 'weather-1', hazard: null }).success).toBe(false);
});

it('trims the note', () => {
  expect(hazardFormSchema.parse(buildHazard({ note: ' Log \n' })).note).toBe('Log');
});

it('publishes rounded coordinates', () => {
  const hazard = buildHazard({ coordinates: { lat: 37.8312345, lon: -122.4398765 } });

  expect(createHazardAlert('hazard-1', hazard)).toMatchObject({ lat: 37.8312, lon: -122.4399 });
});
