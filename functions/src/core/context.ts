import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '../push/pushSender';

/** The dependencies that every feature's handlers and jobs receive. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  pushSender: PushSender;
}

/** One authenticated call with its parsed input. */
export interface CallRequest<Input = unknown> {
  userId: string;
  input: Input;
  now: number;
  /** When the caller last presented a credential. */
  authenticatedAt?: number;
}

export interface ScheduledJob {
  /** The deployed function's name. */
  name: string;
  intervalMinutes: number;
  /** Secret Manager names that the job reads from its environment. */
  secrets?: string[];
  run: (now: number) => Promise<unknown>;
}

/** What one feature directory contributes to the deployment. */
export interface ServerFeature {
  /** Cloud Functions by deployed name. */
  functions: Record<string, unknown>;
  jobs: ScheduledJob[];
}
