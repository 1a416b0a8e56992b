import { defineTable } from '../define-table';

export const auth = defineTable(
  {
    tagline: 'Keep a record of your gear, and check the serial before you buy.',
    email: 'E-mail address',
    emailPlaceholder: 'name@example.com',
    emailIsPrivate: 'Other users never see your e-mail address.',
    signInWithEmail: 'Sign in with e-mail',
    signIn: 'Sign in',
    code: 'Sign-in code',
    codeSent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    resendCode: 'Send a new code',
    codeResent: 'We sent a new code.',
    changeEmail: 'Use another address',
    alias: 'Alias',
    aliasTitle: 'Choose an alias',
    aliasMessage: 'It is all that others see of you in messages and transfers.',
    aliasHint: 'To stay anonymous, avoid your real name.',
  },
  {
    tagline:
      'Tartsd nyilván a felszerelésed, és ellenőrizd a sorozatszámot vásárlás előtt.',
    email: 'E-mail-cím',
    emailPlaceholder: 'nev@example.com',
    emailIsPrivate: 'Az e-mail-címedet más felhasználó nem látja.',
    signInWithEmail: 'Belépés e-maillel',
    signIn: 'Belépés',
    code: 'Belépési kód',
    codeSent:
      'Elküldtük a kódot ide: {{email}}. A kód {{minutes}} percig érvényes.',
    resendCode: 'Új kódot kérek',
    codeResent: 'Elküldtük az új kódot.',
    changeEmail: 'Másik címet adok meg',
    alias: 'Becenév',
    aliasTitle: 'Válassz becenevet',
    aliasMessage: 'Üzenetváltáskor és átadáskor mások csak ezt látják rólad.',
    aliasHint: 'Ha névtelen maradnál, ne a valódi nevedet add meg.',
  },
);

export const settings = defineTable(
  {
    changeAlias: 'Change alias',
    preferences: 'Preferences',
    language: 'Language',
    theme: 'Theme',
    themeModes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    notifications: 'Notifications',
    notificationsHint: 'While the app is closed, they come by e-mail.',
    notificationsDenied:
      'This device blocks our notifications. New messages still show on the Inbox tab.',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your gear stays in your account, and its offline copy is removed from this device.',
    signOutUnsent_one:
      '{{count}} change has not been synced. It exists only on this device until you sign in here again.',
    signOutUnsent_other:
      '{{count}} changes have not been synced. They exist only on this device until you sign in here again.',
    signOutOthers: 'Sign out other devices',
    signOutOthersMessage:
      'Every other device will need a new sign-in code. You stay signed in here.',
    signOutOthersConfirm: 'Sign them out',
    signedOutOthers: 'Your other devices are signed out.',
    deleteAccount: 'Delete account',
    deleteAccountMessage:
      'Your gear, photos and documents are erased for good, your reports are withdrawn and your transfers are cancelled. Export everything first if you want to keep it.',
    deleteAccountHint: 'To confirm, type {{email}}',
    deleteAccountConfirm: 'Delete for good',
    accountDeleted: 'Your account has been deleted.',
    archived: {
      title: 'Archive',
      emptyTitle: 'Nothing archived',
      emptyMessage:
        'When you transfer an item and keep its purchase and documents private, they stay here.',
    },
    deleted: {
      title: 'Recently deleted',
      emptyTitle: 'Nothing deleted',
      emptyMessage:
        'A deleted item can be restored here for {{days}} days, without its files.',
      purgeDate: 'Kept until {{date}}',
      restore: 'Restore',
      restored: 'The item is back in your gear.',
    },
    blocked: {
      title: 'Blocked users',
      emptyTitle: 'Nobody is blocked',
      emptyMessage:
        'You can block someone from the menu of a conversation about your gear.',
      unblock: 'Unblock',
    },
  },
  {
    changeAlias: 'Becenév módosítása',
    preferences: 'Általános',
    language: 'Nyelv',
    theme: 'Téma',
    themeModes: { system: 'Automatikus', light: 'Világos', dark: 'Sötét' },
    notifications: 'Értesítések',
    notificationsHint: 'Ha az alkalmazás nincs nyitva, e-mailben érkeznek.',
    notificationsDenied:
      'Ez a készülék tiltja az értesítéseinket. Az új üzeneteket az Üzenetek fül így is jelzi.',
    account: 'Fiók',
    signOut: 'Kilépés',
    signOutTitle: 'Kilépsz?',
    signOutMessage:
      'A felszerelésed megmarad a fiókodban, a készüléken tárolt másolatát töröljük.',
    signOutUnsent_one:
      '{{count}} módosítás még nincs szinkronizálva. Amíg itt újra be nem lépsz, csak ezen a készüléken lesz meg.',
    signOutUnsent_other:
      '{{count}} módosítás még nincs szinkronizálva. Amíg itt újra be nem lépsz, csak ezen a készüléken lesznek meg.',
    signOutOthers: 'Többi készülék kiléptetése',
    signOutOthersMessage:
      'A többi készüléken új kóddal kell majd belépned. Itt belépve maradsz.',
    signOutOthersConfirm: 'Kiléptetés',
    signedOutOthers: 'A többi készülékedet kiléptettük.',
    deleteAccount: 'Fiók törlése',
    deleteAccountMessage:
      'Az eszközeidet, fotóidat és dokumentumaidat végleg töröljük, a bejelentéseidet és a függő átadásaidat visszavonjuk. Ha megtartanád az adataidat, előbb exportáld őket.',
    deleteAccountHint: 'A megerősítéshez írd be: {{email}}',
    deleteAccountConfirm: 'Végleges törlés',
    accountDeleted: 'A fiókodat töröltük.',
    archived: {
      title: 'Archívum',
      emptyTitle: 'Az archívum üres',
      emptyMessage:
        'Ha átadáskor megtartod a vásárlási adatokat és a dokumentumokat, itt találod meg őket.',
    },
    deleted: {
      title: 'Törölt eszközök',
      emptyTitle: 'Nincs törölt eszköz',
      emptyMessage:
        'A törölt eszközt {{days}} napig visszaállíthatod innen, a fájljai nélkül.',
      purgeDate: 'Végleges törlés: {{date}}',
      restore: 'Visszaállítás',
      restored: 'Az eszköz visszakerült a felszerelésedbe.',
    },
    blocked: {
      title: 'Letiltott felhasználók',
      emptyTitle: 'Senkit sem tiltottál le',
      emptyMessage:
        'Aki az eszközödről ír neked, azt a beszélgetés menüjében tilthatod le.',
      unblock: 'Feloldás',
    },
  },
);
