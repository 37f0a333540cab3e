import { z } from 'zod';
import { quotaUsageSchema } from '../entitlement/entitlement.ts';
import { observedTraitsSchema } from '../scan/observedTraits.ts';

/** The response of `POST /scan`. */
export const scanResponseSchema = z.object({ observed: observedTraitsSchema, quotaUsage: quotaUsageSchema });
export type ScanResponse = z.infer<typeof scanResponseSchema>;
