import { defineTable } from '../define-table';

export const item = defineTable(
  {
    identity: 'Identity',
    manufacturerAndModel: 'Manufacturer and model',
    purchase: 'Purchase',
    noPurchase: 'No purchase details are recorded.',
    more: 'More',
    actions: {
      lend: 'Lend',
      returned: 'Returned',
      report: 'Mark lost/stolen',
      recovered: 'Recovered',
    },
    restrictions: {
      transferWhileFlagged:
        'An item reported lost or stolen cannot be transferred or lent.',
      transferWhileLent:
        'A lent item cannot be transferred until it is returned.',
      itemReadOnly:
        'Read-only while its transfer is pending. Tap Transfer to see or cancel the code.',
      itemArchived:
        'This is your read-only record of an item that you handed over.',
    },
    duplicate: 'Duplicate',
    duplicateHint: 'A copy without serials and files',
    deleteTitle: 'Delete this item?',
    deleteMessage:
      'The photos and documents of “{{name}}” are erased for good. The rest of its record can be restored from Settings for {{days}} days.',
    deleteEndsReport:
      'Its report ends, so a serial check will no longer find it.',
    missing: {
      unknown: {
        title: 'No longer in your gear',
        message: 'It has gone to its new owner, or has been deleted.',
      },
      transferred: {
        title: 'Transferred',
        message: 'The new owner has accepted the item.',
      },
    },
    backToList: 'Go to Gear',
  },
  {
    identity: 'Alapadatok',
    manufacturerAndModel: 'Gyártó és modell',
    purchase: 'Vásárlás',
    noPurchase: 'Nincsenek vásárlási adatok.',
    more: 'Egyebek',
    actions: {
      lend: 'Kölcsönadás',
      returned: 'Visszakerült',
      report: 'Bejelentés',
      recovered: 'Megkerült',
    },
    restrictions: {
      transferWhileFlagged:
        'Elveszett vagy ellopott eszközt nem lehet átadni vagy kölcsönadni.',
      transferWhileLent:
        'A kölcsönadott eszközt csak akkor adhatod át, ha visszakaptad.',
      itemReadOnly:
        'Átadás alatt nem módosítható. A kódot az Átadás gombbal nézheted meg vagy vonhatod vissza.',
      itemArchived:
        'Ez egy átadott eszköz nálad maradt, nem módosítható adatlapja.',
    },
    duplicate: 'Másolat készítése',
    duplicateHint: 'Sorozatszámok és fájlok nélkül',
    deleteTitle: 'Törlöd az eszközt?',
    deleteMessage:
      '„{{name}}”: a fotói és a dokumentumai végleg törlődnek. A többi adatát {{days}} napig visszaállíthatod a Beállításokban.',
    deleteEndsReport:
      'A bejelentése megszűnik, így az ellenőrzés többé nem találja meg.',
    missing: {
      unknown: {
        title: 'Már nincs a felszerelésedben',
        message: 'Átkerült az új tulajdonosához, vagy törölted.',
      },
      transferred: {
        title: 'Átadva',
        message: 'Az új tulajdonos átvette az eszközt.',
      },
    },
    backToList: 'Vissza a felszereléshez',
  },
);

export const editor = defineTable(
  {
    newTitle: 'New item',
    editTitle: 'Edit item',
    namePlaceholder: 'What you call it',
    serialNumber: 'Serial number {{number}}',
    addSerial: 'Add another serial',
    removeSerial: 'Remove serial {{number}}',
    useOwnNumber: 'No serial? Give it an own number',
    ownNumberHint:
      'Write or engrave this number on the gear. It is checked like any serial.',
    duplicateSerial:
      '“{{name}}” already has this serial and manufacturer. You can still save.',
    warrantyLength: 'From the purchase date',
    yearCount_one: '{{count}} year',
    yearCount_other: '{{count}} years',
  },
  {
    newTitle: 'Új eszköz',
    editTitle: 'Eszköz módosítása',
    namePlaceholder: 'Ahogy te hívod',
    serialNumber: '{{number}}. sorozatszám',
    addSerial: 'Még egy sorozatszám',
    removeSerial: '{{number}}. sorozatszám törlése',
    useOwnNumber: 'Nincs? Adj neki saját azonosítót',
    ownNumberHint:
      'Írd vagy gravírozd rá az eszközre. Ugyanúgy ellenőrizhető, mint a sorozatszám.',
    duplicateSerial:
      'Ezzel a gyártóval és sorozatszámmal már van eszközöd: „{{name}}”. Ettől még elmentheted.',
    warrantyLength: 'A vásárlás napjától',
    yearCount_one: '{{count}} év',
    yearCount_other: '{{count}} év',
  },
);

export const warranty = defineTable(
  {
    title: 'Warranty',
    none: 'No warranty end date is recorded.',
    ends: 'Ends {{date}}',
    ended: 'Ended {{date}}',
    expired: 'Expired',
    expiring: 'Expiring',
    lastDay: 'Last day today',
    elapsed: 'Warranty period used',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
  },
  {
    title: 'Garancia',
    none: 'Nincs megadva a garancia vége.',
    ends: 'Vége: {{date}}',
    ended: 'Vége: {{date}}',
    expired: 'Lejárt',
    expiring: 'Hamarosan lejár',
    lastDay: 'Ma az utolsó nap',
    elapsed: 'A garanciából eltelt idő',
    daysLeft_one: 'Még {{count}} nap',
    daysLeft_other: 'Még {{count}} nap',
  },
);

export const documents = defineTable(
  {
    title: 'Documents',
    none: 'No documents. An invoice is the strongest proof that it is yours.',
    add: 'Add document',
    edit: 'Edit document',
    types: {
      invoice: 'Invoice',
      warranty: 'Warranty',
      manual: 'Manual',
      other: 'Other',
    },
    delete: 'Delete document',
    deleteMessage: '“{{title}}” will be erased for good.',
  },
  {
    title: 'Dokumentumok',
    none: 'Nincs dokumentum. A számla bizonyítja a legjobban, hogy az eszköz a tiéd.',
    add: 'Új dokumentum',
    edit: 'Dokumentum módosítása',
    types: {
      invoice: 'Számla',
      warranty: 'Garancialevél',
      manual: 'Útmutató',
      other: 'Egyéb',
    },
    delete: 'Dokumentum törlése',
    deleteMessage: 'Ez a dokumentum végleg törlődik: „{{title}}”.',
  },
);

export const services = defineTable(
  {
    title: 'Service log',
    none: 'No repairs or cleanings are recorded.',

    entry: 'Service entry',
    attach: 'Attach a new document',
    delete: 'Delete entry',
    deleteMessage:
      '“{{description}}” will be removed from the log. Its documents stay.',
  },
  {
    title: 'Szerviznapló',
    none: 'Nincs rögzített javítás vagy tisztítás.',

    entry: 'Szervizbejegyzés',
    attach: 'Új dokumentum csatolása',
    delete: 'Bejegyzés törlése',
    deleteMessage:
      'Ez a bejegyzés törlődik: „{{description}}”. A dokumentumai megmaradnak.',
  },
);

export const loans = defineTable(
  {
    title: 'Loans',
    none: 'You have not lent this item.',
    lend: 'Lend',
    edit: 'Edit loan',
    returned: 'Returned',
    lendItems_one: 'Lend item',
    lendItems_other: 'Lend {{count}} items',
    excluded: 'These cannot be lent now, and are left out:',
    since: 'Lent since {{date}}',
    due: 'Due {{date}}',
    overdue: 'Overdue',
    closed_one: 'The loan is closed.',
    closed_other: '{{count}} loans are closed.',
  },
  {
    title: 'Kölcsönadások',
    none: 'Ezt az eszközt még nem adtad kölcsön.',
    lend: 'Kölcsönadás',
    edit: 'Kölcsönadás módosítása',
    returned: 'Visszakerült',
    lendItems_one: 'Kölcsönadom',
    lendItems_other: '{{count}} eszköz kölcsönadása',
    excluded: 'Ezeket most nem lehet kölcsönadni, ezért kimaradnak:',
    since: 'Kölcsönadva: {{date}}',
    due: 'Határidő: {{date}}',
    overdue: 'Késik',
    closed_one: 'A kölcsönadás lezárult.',
    closed_other: '{{count}} kölcsönadás lezárult.',
  },
);

export const history = defineTable(
  {
    title: 'History',
    none: 'The history starts when this item is first synced.',
    showAll: 'Show all',
    was: '{{label}} before: {{value}}',
    wasEmpty: '{{label}}: empty before',
    kinds: {
      created: 'Registered',
      edited: 'Edited',
      service: 'Serviced',
      lent: 'Lent out',
      returned: 'Returned from loan',
      flagged: 'Reported lost or stolen',
      recovered: 'Marked recovered',
      transferred: 'Transferred to a new owner',
      docAdded: 'Document added',
    },
  },
  {
    title: 'Előzmények',
    none: 'Az előzmények az első szinkronizálással kezdődnek.',
    showAll: 'Az összes',
    was: '{{label}} korábban: {{value}}',
    wasEmpty: '{{label}}: korábban üres volt',
    kinds: {
      created: 'Nyilvántartásba vétel',
      edited: 'Módosítás',
      service: 'Szerviz',
      lent: 'Kölcsönadás',
      returned: 'Visszakerült',
      flagged: 'Bejelentés',
      recovered: 'Megkerült',
      transferred: 'Átadás új tulajdonosnak',
      docAdded: 'Új dokumentum',
    },
  },
);
