import { ERROR_CODES } from '@lapidex/domain';
import { z } from 'zod';

/** `GET` returns the switches, and `PUT` changes those in its JSON body. No switch affects this path. */
export const SWITCHES_PATH = '/dev/switches';

export const serverSwitchesSchema = z.strictObject({
  /** Delays every request by `slowDelayMs`. */
  slow: z.boolean(),
  slowDelayMs: z.int().nonnegative(),
  /** Closes the connection of every request. */
  offline: z.boolean(),
  /** Answers every request with `refusalCode` and its status. */
  refusing: z.boolean(),
  refusalCode: z.enum(ERROR_CODES),
});
export type ServerSwitches = z.infer<typeof serverSwitchesSchema>;

export const DEFAULT_SWITCHES: ServerSwitches = {
  slow: false,
  slowDelayMs: 3000,
  offline: false,
  refusing: false,
  refusalCode: 'service_unavailable',
};
