import { noticeRoutes } from '@kitwarden/contract/routes/notices';

export async function claimNotices(user) {
  return (await user.callRoute(noticeRoutes.claimNotices)).notices;
}

export function listMailsTo({ mailbox }, email) {
  return mailbox.mails.filter(mail => mail.to === email);
}
