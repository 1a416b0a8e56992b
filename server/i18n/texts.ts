import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  WARRANTY_WARNING_DAYS,
} from '@kitwarden/contract/limits';
import type { NoticeKind } from '@kitwarden/contract/notices';
import type { Language } from '@kitwarden/contract/users';

/** What the server writes to users: e-mails and notices. */
interface Texts {
  formatSignInMail(code: string): { subject: string; text: string };
  noticeTitles: Record<NoticeKind, string>;
  formatMessageNotice(senderAlias: string | null): string;
  formatItemList(firstName: string, otherCount: number): string;
  noticeMailFooter: string;
}

const english: Texts = {
  formatSignInMail: code => ({
    subject: 'Your Kitwarden sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
  }),
  noticeTitles: {
    message: 'New message',
    transferAccepted: 'Transfer accepted',
    transferDeclined: 'Transfer declined',
    loanDue: 'Loan due',
    warrantyExpiring: `Warranty ends within ${WARRANTY_WARNING_DAYS} days`,
    serialChecked: 'Someone checked gear that you reported',
    flagTakenDown: 'A moderator took down your report',
  },
  formatMessageNotice: senderAlias =>
    `${senderAlias ?? 'Someone'} wrote to you.`,
  formatItemList: (firstName, otherCount) =>
    `${firstName} and ${otherCount} more`,
  noticeMailFooter:
    'Open Kitwarden to see the details. To stop these e-mails, switch off notifications in Settings.',
};

const hungarian: Texts = {
  formatSignInMail: code => ({
    subject: 'Kitwarden: a belépési kódod',
    text: `A belépési kódod: ${code}\n\nEgyszer használható, és ${SIGN_IN_CODE_LIFETIME_MINUTES} percig érvényes. Ha nem te kérted, nincs teendőd.`,
  }),
  noticeTitles: {
    message: 'Új üzenet',
    transferAccepted: 'Elfogadták az átadást',
    transferDeclined: 'Elutasították az átadást',
    loanDue: 'Lejár a kölcsönadás határideje',
    warrantyExpiring: `${WARRANTY_WARNING_DAYS} napon belül lejár a garancia`,
    serialChecked: 'Valaki ellenőrizte a bejelentett eszközödet',
    flagTakenDown: 'A moderátor eltávolította a bejelentésedet',
  },
  formatMessageNotice: senderAlias => `${senderAlias ?? 'Valaki'} írt neked.`,
  formatItemList: (firstName, otherCount) =>
    `${firstName} és még ${otherCount} eszköz`,
  noticeMailFooter:
    'A részleteket a Kitwarden alkalmazásban találod. Ha nem kérsz több ilyen levelet, kapcsold ki az értesítéseket a Beállításokban.',
};

export const TEXTS: Record<Language, Texts> = { en: english, hu: hungarian };
