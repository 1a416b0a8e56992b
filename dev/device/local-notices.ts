import { findOpenLoan } from '@kitwarden/contract/loans';
import type { Notice } from '@kitwarden/contract/notices';
import type { User } from '@kitwarden/contract/users';
import type { KeyValueStorage } from '../../app/device/key-value-storage';
import type { NoticeHandler } from '../../app/device/push-service';
import { createConfirmedStore } from '../../app/store/confirmed-store';
import { createGearStore } from '../../app/store/gear-store';
import { createOutboxStore } from '../../app/store/outbox-store';
import { createRecordStorage } from '../../app/store/record-storage';
import { useToday } from '../../app/store/today-store';
import { TEXTS } from '../../server/i18n/texts';

/** Plays back `dispatchEvent(new CustomEvent('fake-notice', { detail: notice }))`. */
export function subscribeToFakeNotices(handler: NoticeHandler): () => void {
  function handleEvent(event: Event): void {
    handler((event as CustomEvent<Notice>).detail);
  }
  addEventListener('fake-notice', handleEvent);
  return () => removeEventListener('fake-notice', handleEvent);
}

function listLoanReminders(storage: KeyValueStorage, user: User): Notice[] {
  const { items } = createGearStore(
    createConfirmedStore(storage, user.id),
    createOutboxStore(storage, user.id),
  ).getState();
  return [...items.values()]
    .filter(item => findOpenLoan(item.loans)?.due === useToday.getState())
    .map(item => ({
      id: crypto.randomUUID(),
      kind: 'loanDue',
      title: TEXTS[user.language].noticeTitles.loanDue,
      body: item.name,
      threadId: null,
      itemId: item.id,
    }));
}

/** Fires for the loans due today while the page is offline. Online, the server does. */
export function subscribeToLoanReminders(
  storage: KeyValueStorage,
  handler: NoticeHandler,
): () => void {
  function fireReminders(): void {
    const [user] = createRecordStorage<User>(storage, 'session').readAll();
    if (user && !navigator.onLine) {
      listLoanReminders(storage, user).forEach(handler);
    }
  }

  fireReminders();
  addEventListener('offline', fireReminders);
  const unsubscribeFromDate = useToday.subscribe(fireReminders);
  return () => {
    removeEventListener('offline', fireReminders);
    unsubscribeFromDate();
  };
}
