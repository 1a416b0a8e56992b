import { z } from 'zod';
import { categorySchema } from './categories';
import { calendarDateSchema, timestampSchema } from './dates';
import { idSchema } from './ids';
import { MAX_LENGTH } from './limits';
import { createNullableTextSchema, createTextSchema } from './text';

export const FLAG_TYPES = ['stolen', 'lost'] as const;
export const flagTypeSchema = z.enum(FLAG_TYPES);
export type FlagType = z.infer<typeof flagTypeSchema>;

/** One loss or theft. The flags of all its items share these fields. */
export const incidentFieldsSchema = z.object({
  type: flagTypeSchema,
  date: calendarDateSchema,
  place: createNullableTextSchema(MAX_LENGTH.place),
  reportRef: createNullableTextSchema(MAX_LENGTH.reportRef),
  publicNote: createTextSchema(MAX_LENGTH.publicNote),
});
export type IncidentFields = z.infer<typeof incidentFieldsSchema>;

export const INCIDENT_DEFAULTS = {
  place: null,
  reportRef: null,
  publicNote: '',
} satisfies Partial<IncidentFields>;

/** An active flag, as its owner sees it. */
export const flagSchema = incidentFieldsSchema.extend({
  id: idSchema,
  incidentId: idSchema,
  createdAt: timestampSchema,
});
export type Flag = z.infer<typeof flagSchema>;

/** An active flag, as a checker sees it. Nothing here leads to the owner. */
export const publicFlagSchema = z.object({
  flagId: idSchema,
  serialNorm: z.string(),
  category: categorySchema,
  manufacturer: z.string(),
  model: z.string(),
  type: flagTypeSchema,
  date: calendarDateSchema,
  publicNote: z.string(),
  /** Both the check and the flag name a manufacturer, and the two differ. */
  manufacturerDiffers: z.boolean(),
});
export type PublicFlag = z.infer<typeof publicFlagSchema>;

export const checkResultSchema = z.object({
  flagged: z.boolean(),
  /** Equal serials, those of the requested manufacturer first. */
  matches: z.array(publicFlagSchema),
  /** Unequal serials with the same similarity key. */
  similar: z.array(publicFlagSchema),
});
export type CheckResult = z.infer<typeof checkResultSchema>;

/** How often other users have checked a flagged item. It never says who. */
export const flagActivitySchema = z.object({
  checkCount: z.int(),
  lastCheckedAt: timestampSchema.nullable(),
});
export type FlagActivity = z.infer<typeof flagActivitySchema>;
