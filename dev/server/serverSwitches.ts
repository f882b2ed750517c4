import * as z from 'zod';

export const SWITCHES_PATH = '/dev/switches';

export const serverSwitchesSchema = z.object({
  delayMs: z.int().min(0).max(600_000).default(0),
  /** Drops each API connection without a response. */
  isOffline: z.boolean().default(false),
  /** Answers each API request with this status. */
  refusalStatus: z.int().min(400).max(599).nullable().default(null),
});

export type ServerSwitches = z.output<typeof serverSwitchesSchema>;
