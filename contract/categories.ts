import { z } from 'zod';

export const CATEGORIES = [
  'camera',
  'lens',
  'drone',
  'audio',
  'lighting',
  'accessory',
  'other',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
