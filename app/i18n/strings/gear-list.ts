import { defineTable } from '../define-table';

export const gear = defineTable(
  {
    search: 'Search',
    searchPlaceholder: 'Name, model or serial',
    clearSearch: 'Clear the search',
    sortAndFilter: 'Sort and filter',
    sortBy: 'Sort by',
    sortOrders: {
      newest: 'Recently added',
      name: 'Name',
      purchaseDate: 'Purchase date',
      price: 'Price',
    },
    status: 'Status',
    all: 'All',
    noMatches: 'No gear matches',
    clearFilters: 'Show all gear',
    emptyTitle: 'No gear yet',
    emptyMessage:
      'Record each serial now, and you will have proof if anything goes missing.',
    nothingOpenTitle: 'No item open',
    nothingOpenMessage: 'Choose an item from the list to see its record.',
    addItem: 'Add item',
    addWithoutTyping: 'Start from a photo or spreadsheet',
    otherWaysToAdd: 'Add without typing',
    select: 'Select items',
    endSelection: 'Stop selecting',
    selectAll: 'Select all',
    selectedCount: '{{count}} selected',
    actions: 'Actions',
    archived: 'Archived',
    lentOverdue: 'Lent · overdue',
  },
  {
    search: 'Keresés',
    searchPlaceholder: 'Név vagy sorozatszám',
    clearSearch: 'Keresés törlése',
    sortAndFilter: 'Rendezés és szűrés',
    sortBy: 'Sorrend',
    sortOrders: {
      newest: 'Legújabb elöl',
      name: 'Név',
      purchaseDate: 'Vásárlás dátuma',
      price: 'Ár',
    },
    status: 'Állapot',
    all: 'Mind',
    noMatches: 'Nincs találat',
    clearFilters: 'Összes eszköz',
    emptyTitle: 'Még nincs eszközöd',
    emptyMessage:
      'Rögzítsd most a sorozatszámokat, így lesz mivel bizonyítanod, ha valami eltűnik.',
    nothingOpenTitle: 'Nincs megnyitott eszköz',
    nothingOpenMessage: 'Válassz egyet a listából, és itt látod az adatlapját.',
    addItem: 'Új eszköz',
    addWithoutTyping: 'Hozzáadás fotóból vagy táblázatból',
    otherWaysToAdd: 'Hozzáadás gépelés nélkül',
    select: 'Eszközök kijelölése',
    endSelection: 'Kijelölés vége',
    selectAll: 'Mind',
    selectedCount: '{{count}} kijelölve',
    actions: 'Műveletek',
    archived: 'Archiválva',
    lentOverdue: 'Kölcsönadva · késik',
  },
);

export const kits = defineTable(
  {
    title: 'Kits',
    explanation:
      'A kit is gear that travels together. You can report, lend or export all of it in one step.',
    none: 'Not in any kit',
    addTo: 'Add to a kit',
    create: 'New kit',
    rename: 'Rename kit',
    name: 'Kit name',
    namePlaceholder: 'Wedding bag',
    delete: 'Delete kit',
    deleteMessage: '“{{name}}” will be deleted. Its items stay in your gear.',
    actions: 'Whole kit',
    actionsHint: 'Report, lend or export it in one step',
  },
  {
    title: 'Készletek',
    explanation:
      'Tedd egy készletbe, amit együtt hordasz. Így egy lépésben bejelentheted, kölcsönadhatod vagy exportálhatod.',
    none: 'Egyik készletben sincs',
    addTo: 'Hozzáadás készlethez',
    create: 'Új készlet',
    rename: 'Készlet átnevezése',
    name: 'Készlet neve',
    namePlaceholder: 'Esküvős táska',
    delete: 'Készlet törlése',
    deleteMessage:
      'Ezt a készletet törlöd: „{{name}}”. A benne lévő eszközök megmaradnak.',
    actions: 'Az egész készlet',
    actionsHint: 'Bejelentés, kölcsönadás, export egy lépésben',
  },
);

export const overview = defineTable(
  {
    title: 'Overview',
    valueIn: 'Purchase value in {{currency}}',
    attention: 'Needs attention',
    noAttention: 'Everything is in order.',
    reasons: {
      loanOverdue: 'Overdue loans',
      warrantyExpiring: 'Expiring warranties',
      noPhoto: 'No photo',
      noInvoice: 'No invoice',
    },
    unpriced_one: '{{count}} item has no price and is not in the totals.',
    unpriced_other: '{{count}} items have no price and are not in the totals.',
  },
  {
    title: 'Áttekintés',
    valueIn: 'Vásárlási érték ({{currency}})',
    attention: 'Teendők',
    noAttention: 'Minden rendben van.',
    reasons: {
      loanOverdue: 'Késik a visszaadás',
      warrantyExpiring: 'Lejáró garancia',
      noPhoto: 'Nincs fotó',
      noInvoice: 'Nincs számla',
    },
    unpriced_one:
      '{{count}} eszköznek nincs ára, ez nem szerepel az összegekben.',
    unpriced_other:
      '{{count}} eszköznek nincs ára, ezek nem szerepelnek az összegekben.',
  },
);
