import { defineTable } from '../define-table';

export const exporting = defineTable(
  {
    export: 'Export',
    summary: 'Export list',
    summaryHint: 'A PDF summary of your gear',
    spreadsheet: 'Export spreadsheet',
    spreadsheetHint: 'Every item in an .xlsx file',
    archive: 'Export everything',
    archiveHint: 'All your data and files in a ZIP',
    proofPack: 'Proof pack',
    proofPackHint: 'A PDF for the police or an insurer',
    shareProofPack: 'Share proof pack',
    pdfLanguage: 'Language of the PDF',
    proofPackExplanation:
      'One PDF for the police or your insurer, with serials, photos and purchase details. Your invoices are shared along with it. Borrowers and notes are left out.',
    missingFiles_one:
      '{{count}} file could not be downloaded and is left out. Export again when you are online.',
    missingFiles_other:
      '{{count}} files could not be downloaded and are left out. Export again when you are online.',
  },
  {
    export: 'Export',
    summary: 'Lista exportálása',
    summaryHint: 'PDF-összesítő a felszerelésedről',
    spreadsheet: 'Táblázat exportálása',
    spreadsheetHint: 'Minden eszköz egy .xlsx fájlban',
    archive: 'Minden adat exportálása',
    archiveHint: 'Az összes adatod és fájlod egy ZIP-fájlban',
    proofPack: 'Igazolócsomag',
    proofPackHint: 'PDF a rendőrségnek vagy a biztosítónak',
    shareProofPack: 'Csomag megosztása',
    pdfLanguage: 'A PDF nyelve',
    proofPackExplanation:
      'Egyetlen PDF a rendőrségnek vagy a biztosítódnak, sorozatszámokkal, fotókkal és vásárlási adatokkal. A számláidat mellékeljük hozzá. A kölcsönvevők és a megjegyzések kimaradnak.',
    missingFiles_one:
      '{{count}} fájlt nem sikerült letölteni, ezért kimaradt. Exportáld újra, ha lesz kapcsolat.',
    missingFiles_other:
      '{{count}} fájlt nem sikerült letölteni, ezért kimaradtak. Exportáld újra, ha lesz kapcsolat.',
  },
);

export const pdf = defineTable(
  {
    summaryTitle: 'Gear list',
    proofPackTitle: 'Record of ownership',
    item: 'Item',
    itemCount: 'Items',
    total: 'Total in {{currency}}',
    disclaimer:
      'This is the owner’s own record, and Kitwarden has not verified it. The dates on which serials, reports and changes of owner were recorded come from the Kitwarden server, and the owner cannot change them.',
    publishedAt: 'Published on Kitwarden',
    affectedItems: 'Items concerned',
    allItems: 'All items below',
    serialRecorded: 'first recorded on {{date}}',
    serialNotRecorded: 'not yet recorded by the server',
    ownerChanges: 'Changes of owner',
    formerOwner: 'handed over by {{alias}}',
    noneRecorded: 'None recorded',
    attached: 'shared with this PDF',
    ownerName: 'Owner’s name',
    signature: 'Date and signature',
  },
  {
    summaryTitle: 'Eszközlista',
    proofPackTitle: 'Tulajdonosi nyilvántartás',
    item: 'Eszköz',
    itemCount: 'Eszközök száma',
    total: 'Összesen ({{currency}})',
    disclaimer:
      'Ez a tulajdonos saját nyilvántartása, amelynek tartalmát a Kitwarden nem vizsgálta. A sorozatszámok, a bejelentések és a tulajdonosváltások rögzítési dátuma a Kitwarden szerveréről származik, ezeket a tulajdonos nem módosíthatja.',
    publishedAt: 'Közzététel időpontja',
    affectedItems: 'Érintett eszközök',
    allItems: 'Az alábbiak mindegyike',
    serialRecorded: 'első rögzítés: {{date}}',
    serialNotRecorded: 'a szerver még nem rögzítette',
    ownerChanges: 'Tulajdonosváltások',
    formerOwner: 'átadó: {{alias}}',
    noneRecorded: 'Nincs rögzítve',
    attached: 'mellékelve',
    ownerName: 'A tulajdonos neve',
    signature: 'Kelt, aláírás',
  },
);
