import { z } from 'zod';
import { storableStringSchema } from './text';

export const cursorSchema = storableStringSchema.max(200);

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

/** The base of a paged response. `nextCursor` is null on the last page. */
export const pageSchema = z.object({ nextCursor: cursorSchema.nullable() });
