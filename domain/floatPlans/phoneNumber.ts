import { z } from 'zod';

const PHONE_NUMBER_MAX_LENGTH = 30;
const INVALID_MESSAGE = 'Enter a phone number, like 415 555 0142.';

/** A number copied from a contacts app has direction marks and non-breaking separators. */
function normalizePhoneNumber(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes separators, and the trunk prefix that `+44 (0)20 …` shows but a caller omits. */
function getDialString(phoneNumber: string): string {
  return phoneNumber.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[ ()./-]/g, '');
}

/** Keeps the number as it was typed. Empty text becomes null. */
export const optionalPhoneNumberSchema = z
  .string()
  .overwrite(normalizePhoneNumber)
  .max(PHONE_NUMBER_MAX_LENGTH, INVALID_MESSAGE)
  .refine(text => text === '' || /^\+?\d{7,15}$/.test(getDialString(text)), INVALID_MESSAGE)
  .nullable()
  .transform(text => text || null);

export function createCallUrl(phoneNumber: string): string {
  return `tel:${getDialString(phoneNumber)}`;
}
