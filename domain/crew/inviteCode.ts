import { z } from 'zod';

import { DAY_MS, timestampSchema } from '../time';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_CODE_LIFETIME_MS = 7 * DAY_MS;
/** Omits the look-alike characters 0 O, 1 I L, 2 Z, 5 S, 8 B, U V, and G beside 6. */
export const INVITE_CODE_ALPHABET = '34679ACDEFHJKMNPQRTWXY';

/** Whitespace, the ASCII hyphen, and the zero-width characters and dashes that keyboards insert. */
const SEPARATOR_PATTERN = /[\s\u200b-\u2015\u2212-]/g;

function normalizeInviteCode(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

function findInvalidCharacter(code: string): string | undefined {
  return Array.from(code).find(character => !INVITE_CODE_ALPHABET.includes(character));
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and numbers.`)
  .refine(code => findInvalidCharacter(code) === undefined, {
    error: ({ input }) =>
      `Codes never contain “${findInvalidCharacter(String(input))}”. Check that character.`,
  });

export const crewSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  inviteCode: z.string(),
  inviteExpiresAt: timestampSchema,
  createdAt: timestampSchema,
});

/** `crews/{ownerId}`. It exists from the owner's first invite code on. */
export type Crew = z.infer<typeof crewSchema>;

export function isInviteExpired(invite: Pick<Crew, 'inviteExpiresAt'>, now: number): boolean {
  return now >= invite.inviteExpiresAt;
}
