import { z } from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface Endpoint<Schema extends z.ZodType = z.ZodType, Output = unknown> {
  /** The deployed function's name. */
  name: string;
  inputSchema: Schema;
  outputSchema: z.ZodType<Output>;
}

/** Input or output of an endpoint that carries no data. */
export const emptySchema = z.object({});

/** A Firestore document id. It excludes `/`, so that input cannot address another path. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);
