import { z } from 'zod';
import { idSchema } from './ids';

export const NOTICE_KINDS = [
  'message',
  'transferAccepted',
  'transferDeclined',
  'loanDue',
  'warrantyExpiring',
  'serialChecked',
  'flagTakenDown',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTICE_KINDS),
  /** In the user's language. The e-mail fallback uses the same text. */
  title: z.string(),
  body: z.string(),
  /** What a tap opens. With both null, it opens the Gear list. */
  threadId: idSchema.nullable(),
  itemId: idSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;
