import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '../endpoint';
import { namedPointSchema } from '../places/place';
import { timestampSchema } from '../time';
import { optionalPhoneNumberSchema } from './phoneNumber';
import { isValidTimeZone } from './zonedTime';

export const MAX_PASSENGERS = 20;
const MAX_CONTACTS = 50;
const PASSENGER_NAME_MAX_LENGTH = 60;
const BOAT_DETAIL_MAX_LENGTH = 30;
const NOTES_MAX_LENGTH = 500;
const MAX_BOAT_LENGTH_FT = 999;
const BOAT_LENGTH_MESSAGE = 'Enter feet, like 27.';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null);
}

/** Accepts `27`, `27.5`, `27,5`, `27 ft` and `27'`. Returns NaN for any other non-empty text. */
function parseLengthFt(text: string): number | null {
  return text.trim() === ''
    ? null
    : Number(text.replace(/(ft\.?|feet|foot|['’])\s*$/i, '').replace(',', '.'));
}

/** What rescuers ask for. These fields are remembered from one plan to the next. */
export const rescueDetailsSchema = z.object({
  skipperPhone: optionalPhoneNumberSchema,
  boatType: createOptionalTextSchema(BOAT_DETAIL_MAX_LENGTH),
  boatLengthFt: z
    .union([z.string().transform(parseLengthFt), z.number(), z.null()])
    .pipe(
      z
        .number(BOAT_LENGTH_MESSAGE)
        .min(1, BOAT_LENGTH_MESSAGE)
        .max(MAX_BOAT_LENGTH_FT, BOAT_LENGTH_MESSAGE)
        .nullable(),
    ),
  boatColor: createOptionalTextSchema(BOAT_DETAIL_MAX_LENGTH),
  boatRegistration: createOptionalTextSchema(BOAT_DETAIL_MAX_LENGTH),
  notes: createOptionalTextSchema(NOTES_MAX_LENGTH),
});
export type RescueDetails = z.output<typeof rescueDetailsSchema>;

const passengerSchema = z.object({
  name: createTextSchema(PASSENGER_NAME_MAX_LENGTH).min(
    1,
    'Enter a name, or remove this passenger.',
  ),
  phone: optionalPhoneNumberSchema,
});

/** Everything in a plan that its owner enters. */
export const floatPlanDetailsSchema = rescueDetailsSchema.extend({
  departLabel: namedPointSchema.shape.name,
  departLat: namedPointSchema.shape.lat,
  departLon: namedPointSchema.shape.lon,
  destLabel: namedPointSchema.shape.name,
  destLat: namedPointSchema.shape.lat,
  destLon: namedPointSchema.shape.lon,
  expectedReturnAt: timestampSchema,
  /** The owner's IANA time zone. Every reader sees the plan's times in it. */
  timeZone: z.string().refine(isValidTimeZone, 'Check your phone’s time zone setting.'),
  passengers: z
    .array(passengerSchema)
    .max(MAX_PASSENGERS, `A plan holds up to ${MAX_PASSENGERS} passengers.`),
  notifyUserIds: z
    .array(idSchema)
    .max(MAX_CONTACTS, `Choose up to ${MAX_CONTACTS} contacts.`)
    .overwrite(uniq),
});
export type FloatPlanDetails = z.output<typeof floatPlanDetailsSchema>;
