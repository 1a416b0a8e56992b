import { z } from 'zod';
import { timestampSchema } from './dates';
import { publicFlagSchema } from './flags';
import { idSchema } from './ids';
import { MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

export const THREAD_ROLES = ['owner', 'checker'] as const;
export type ThreadRole = (typeof THREAD_ROLES)[number];

export const messageTextSchema = createTextSchema(MAX_LENGTH.message).min(1);

/** As one participant sees it. User ids never leave the server. */
export const messageSchema = z.object({
  id: idSchema,
  text: z.string(),
  sentAt: timestampSchema,
  /** Sent by the requesting user. */
  outgoing: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** As one participant sees it. */
export const threadSchema = z.object({
  id: idSchema,
  /** This and `subject` are null once the item or its owner's account is erased. */
  flagId: idSchema.nullable(),
  role: z.enum(THREAD_ROLES),
  /** Null for the checker, and once the item has left the owner's gear. */
  itemId: idSchema.nullable(),
  /** An alias is null once its account is deleted. */
  ownerAlias: z.string().nullable(),
  checkerAlias: z.string().nullable(),
  subject: publicFlagSchema
    .pick({
      category: true,
      manufacturer: true,
      model: true,
      type: true,
    })
    .nullable(),
  lastMessage: messageSchema,
  unreadCount: z.int(),
  /** The owner has blocked the checker. Always false for the checker. */
  blocked: z.boolean(),
  readOnly: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

export const blockSchema = z.object({
  /** Identifies the block, not the blocked user. */
  id: idSchema,
  alias: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;
