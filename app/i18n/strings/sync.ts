import { defineTable } from '../define-table';

export const sync = defineTable(
  {
    title: 'Sync',
    pending: 'Pending sync',
    offlineBanner: 'No connection. Gear edits will sync later.',
    allSynced: 'Everything is synced',
    explanation:
      'Changes that you make offline wait here until there is a connection.',
    unsentCount_one: '{{count}} change not synced',
    unsentCount_other: '{{count}} changes not synced',
    refusedCount_one: '{{count}} change could not be saved',
    refusedCount_other: '{{count}} changes could not be saved',
    discardTitle: 'Discard this change?',
    discardMessage:
      'It exists only on this device, and will be lost with any file that it holds.',
    discardItemMessage:
      'The item exists only on this device, and will be lost with everything that was added to it.',
    removedItem: 'An item that you no longer have',
    changes: {
      createItem: 'New item',
      editItem: 'Item edited',
      deleteItem: 'Item deleted',
      addPhoto: 'New photo',
      setCoverPhoto: 'New cover photo',
      addDocument: 'New document',
      editDocument: 'Document edited',
      deleteFile: 'File deleted',
      createLoan: 'New loan',
      editLoan: 'Loan edited',
      createService: 'New service entry',
      editService: 'Service entry edited',
      deleteService: 'Service entry deleted',
      saveKit: 'Kit saved',
      deleteKit: 'Kit deleted',
    },
  },
  {
    title: 'Szinkronizálás',
    pending: 'Szinkronizálásra vár',
    offlineBanner: 'Nincs kapcsolat. Később szinkronizálunk.',
    allSynced: 'Minden szinkronizálva van',
    explanation:
      'Amit internet nélkül módosítasz, itt várakozik, amíg újra lesz kapcsolat.',
    unsentCount_one: '{{count}} módosítás nincs szinkronizálva',
    unsentCount_other: '{{count}} módosítás nincs szinkronizálva',
    refusedCount_one: '{{count}} módosítást nem sikerült menteni',
    refusedCount_other: '{{count}} módosítást nem sikerült menteni',
    discardTitle: 'Elveted ezt a módosítást?',
    discardMessage:
      'Csak ezen a készüléken van meg, és a hozzá tartozó fájllal együtt elvész.',
    discardItemMessage:
      'Az eszköz csak ezen a készüléken van meg, és minden hozzáadott adatával együtt elvész.',
    removedItem: 'Egy eszköz, amely már nincs meg',
    changes: {
      createItem: 'Új eszköz',
      editItem: 'Eszköz módosítása',
      deleteItem: 'Eszköz törlése',
      addPhoto: 'Új fotó',
      setCoverPhoto: 'Új borító',
      addDocument: 'Új dokumentum',
      editDocument: 'Dokumentum módosítása',
      deleteFile: 'Fájl törlése',
      createLoan: 'Új kölcsönadás',
      editLoan: 'Kölcsönadás módosítása',
      createService: 'Új szervizbejegyzés',
      editService: 'Szervizbejegyzés módosítása',
      deleteService: 'Szervizbejegyzés törlése',
      saveKit: 'Készlet mentése',
      deleteKit: 'Készlet törlése',
    },
  },
);
