import { defineTable } from '../define-table';

export const inbox = defineTable(
  {
    emptyTitle: 'No messages.',
    emptyMessage:
      'A conversation starts when someone checks a reported serial and writes to its owner.',
    nothingOpenTitle: 'No conversation open',
    nothingOpenMessage: 'Choose a conversation from the list to read it.',
    unreadCount: '{{count}} new',
    ownMessage: 'You: {{text}}',
    sentByYou: 'Sent by you',
    message: 'Message',
    send: 'Send',
    firstMessageHint:
      'Tell the owner where and when you saw the gear. You both appear only under your alias.',
    readOnly: 'This conversation has ended and is read-only.',
    block: 'Block',
    blockTitle: 'Block this person?',
    blockMessage:
      '{{alias}} will not be able to write to you about any of your gear. You can undo this in Settings.',
    blocked: 'You blocked this person. You can undo that in Settings.',
  },
  {
    emptyTitle: 'Nincs üzeneted.',
    emptyMessage:
      'Beszélgetés akkor indul, ha valaki ellenőriz egy bejelentett sorozatszámot, és ír a tulajdonosnak.',
    nothingOpenTitle: 'Nincs megnyitott beszélgetés',
    nothingOpenMessage: 'Válassz egyet a listából, és itt elolvashatod.',
    unreadCount: '{{count}} új',
    ownMessage: 'Te: {{text}}',
    sentByYou: 'Te küldted',
    message: 'Üzenet',
    send: 'Küldés',
    firstMessageHint:
      'Írd meg a tulajdonosnak, hol és mikor láttad az eszközt. Csak egymás becenevét látjátok.',
    readOnly: 'Ez a beszélgetés lezárult, már csak olvasni lehet.',
    block: 'Letiltás',
    blockTitle: 'Letiltod ezt a felhasználót?',
    blockMessage:
      '{{alias}} egyik eszközödről sem írhat többé neked. A tiltást a Beállításokban oldhatod fel.',
    blocked:
      'Letiltottad ezt a felhasználót. A tiltást a Beállításokban oldhatod fel.',
  },
);

export const moderation = defineTable(
  {
    thread: {
      title: 'Report conversation',
      explanation:
        'A moderator gets a copy of this conversation. The other person is not told.',
    },
    flag: {
      title: 'Tell a moderator it is false',
      explanation:
        'A moderator will review this report. Its owner is not told who asked.',
    },
    reason: 'What is wrong?',
    send: 'Send to the moderator',
    sent: 'Sent to the moderator.',
  },
  {
    thread: {
      title: 'Panasz a beszélgetésre',
      explanation:
        'A moderátor megkapja a beszélgetés másolatát. A másik fél nem értesül róla.',
    },
    flag: {
      title: 'Panasz hamis bejelentésre',
      explanation:
        'A moderátor megvizsgálja a bejelentést. A bejelentő nem tudja meg, ki kérte.',
    },
    reason: 'Mi a gond?',
    send: 'Küldés a moderátornak',
    sent: 'A panaszt elküldtük a moderátornak.',
  },
);
