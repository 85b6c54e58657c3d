import { z } from 'zod';

import type { Subscription } from '../billing/subscription';
import { emptySchema, type Endpoint } from '../endpoint';
import { timestampSchema } from '../time';

const DISPLAY_NAME_MIN_LENGTH = 2;
const DISPLAY_NAME_MAX_LENGTH = 30;
const BOAT_NAME_MAX_LENGTH = 30;

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export const profileFormSchema = z.object({
  displayName: z
    .string()
    .overwrite(collapseWhitespace)
    .min(DISPLAY_NAME_MIN_LENGTH, `Use at least ${DISPLAY_NAME_MIN_LENGTH} characters.`)
    .max(DISPLAY_NAME_MAX_LENGTH, `Use ${DISPLAY_NAME_MAX_LENGTH} characters or fewer.`),
  boatName: z
    .string()
    .overwrite(collapseWhitespace)
    .max(BOAT_NAME_MAX_LENGTH, `Use ${BOAT_NAME_MAX_LENGTH} characters or fewer.`)
    .transform(boatName => boatName || null),
});
export type ProfileNames = z.output<typeof profileFormSchema>;

export const visibilitySchema = z.enum(['visible', 'crew', 'hidden']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** The part of a private profile that other documents copy for their readers. */
export interface PublicProfile extends ProfileNames {
  boatPhotoUrl: string | null;
}

/** `users/{uid}`. The Firebase uid is both `id` and `authSubject`. */
export interface User extends PublicProfile {
  id: string;
  authSubject: string;
  plan: 'free' | 'plus';
  planExpiresAt: number | null;
  /** Written by the server. Absent before the first purchase. */
  subscription?: Subscription | null;
  visibility: Visibility;
  /** The `requestedAt` of the last change of `visibility`. Absent before the first. */
  visibilityRequestedAt?: number;
  safetyAckAt: number;
  createdAt: number;
}

/** Returns a new user on the free plan. */
export function createUser(
  fields: Pick<User, 'id' | 'displayName' | 'boatName' | 'visibility' | 'safetyAckAt'>,
  now: number,
): User {
  return {
    ...fields,
    authSubject: fields.id,
    boatPhotoUrl: null,
    plan: 'free',
    planExpiresAt: null,
    createdAt: now,
  };
}

export function getPublicProfile({ displayName, boatName, boatPhotoUrl }: User): PublicProfile {
  return { displayName, boatName, boatPhotoUrl };
}

/** Returns false from `planExpiresAt` on, even before a job has changed `plan`. */
export function hasPlus(user: Pick<User, 'plan' | 'planExpiresAt'>, now: number): boolean {
  return user.plan === 'plus' && user.planExpiresAt !== null && now < user.planExpiresAt;
}

const visibilityRequestSchema = z.object({
  visibility: visibilitySchema,
  /** When the user chose `visibility`, so that the server can refuse a delayed request. */
  requestedAt: timestampSchema,
});
export type VisibilityRequest = z.infer<typeof visibilityRequestSchema>;

export const setVisibilityEndpoint = {
  name: 'setVisibility',
  inputSchema: visibilityRequestSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;
