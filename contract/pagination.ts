import { z } from 'zod';

const cursorSchema = z.string().regex(/^\d{1,15}$/);

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

/** The base of a paged response. `nextCursor` is null on the last page. */
export const pageSchema = z.object({ nextCursor: cursorSchema.nullable() });
