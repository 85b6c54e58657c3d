import type { AppRuntime } from '../store';

/** What a listener of the signed-in account receives. It is stopped at sign-out. */
export interface ListenerContext extends AppRuntime {
  userId: string;
}
