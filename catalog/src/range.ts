import { z } from 'zod';

export const rangeSchema = z
  .tuple([z.number().positive(), z.number().positive()])
  .refine(([minimum, maximum]) => minimum <= maximum, 'minimum must not exceed maximum');
export type Range = z.infer<typeof rangeSchema>;

export function getMidpoint([minimum, maximum]: Range): number {
  return (minimum + maximum) / 2;
}
