import {
  IMPORT_PROBLEMS,
  type ImportProblemCode,
} from '@kitwarden/contract/imports';
import { defineTable } from '../define-table';

export const files = defineTable(
  {
    addPhotos: 'Add photos',
    takePhoto: 'Take a photo',
    fromLibrary: 'Photo library',
    fromFiles: 'Files',
    photoCount: 'Photos ({{current}} of {{max}})',
    photoNumber: 'Photo {{number}}',
    previousPhoto: 'Previous photo',
    nextPhoto: 'Next photo',
    cover: 'Cover',
    makeCover: 'Use as cover',
    removePhoto: 'Remove photo',
    uploading: 'Uploading',
    tooLarge: 'This file is {{size}}. The limit is {{max}} MB.',
    unreadableTitle: 'No preview',
    unreadableMessage:
      'This file cannot be shown here. Share it to open it in another app.',
  },
  {
    addPhotos: 'Fotók hozzáadása',
    takePhoto: 'Fotó készítése',
    fromLibrary: 'Fotókönyvtár',
    fromFiles: 'Fájlok',
    photoCount: 'Fotók ({{current}}/{{max}})',
    photoNumber: '{{number}}. fotó',
    previousPhoto: 'Előző fotó',
    nextPhoto: 'Következő fotó',
    cover: 'Borító',
    makeCover: 'Legyen ez a borító',
    removePhoto: 'Fotó törlése',
    uploading: 'Feltöltés',
    tooLarge: 'A fájl mérete {{size}}. Legfeljebb {{max}} MB lehet.',
    unreadableTitle: 'Nincs előnézet',
    unreadableMessage:
      'Ezt a fájlt itt nem lehet megjeleníteni. A Megosztás gombbal másik alkalmazásban is megnyithatod.',
  },
);

export const scanner = defineTable(
  {
    scanBarcode: 'Scan a barcode',
    barcodeHint:
      'Point the camera at the barcode marked S/N, on the box or the label.',
    scanAgain: 'Scan again',
    verifySerial:
      'Compare this with the serial on the gear: a box can add characters to it.',
    productCode:
      'That is the shop’s barcode (EAN or UPC), not a serial: every such box has the same one. Look for the barcode marked S/N.',
    notASerial:
      'This code does not hold a serial. Look for the barcode marked S/N.',
    cameraFailed:
      'The camera could not be started. You can type the code instead.',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Kitwarden needs the camera to take photos and scan codes. You can allow it in Settings. Your photo library works without it.',
  },
  {
    scanBarcode: 'Vonalkód beolvasása',
    barcodeHint:
      'Irányítsd a kamerát a dobozon vagy a címkén lévő, S/N jelű vonalkódra.',
    scanAgain: 'Új beolvasás',
    verifySerial:
      'Vesd össze az eszközön lévő sorozatszámmal: a dobozon további karakterek is állhatnak mellette.',
    productCode:
      'Ez a bolti vonalkód (EAN vagy UPC), nem sorozatszám: minden ilyen dobozon ugyanez áll. Keresd az S/N jelűt.',
    notASerial: 'Ez a kód nem sorozatszám. Keresd az S/N jelű vonalkódot.',
    cameraFailed: 'A kamerát nem sikerült elindítani. A kódot be is írhatod.',
    deniedTitle: 'Nincs hozzáférés a kamerához',
    deniedMessage:
      'A fotózáshoz és a kódok beolvasásához kell a kamera. A készülék beállításaiban engedélyezheted. A fotókönyvtárból enélkül is választhatsz.',
  },
);

export const photoReading = defineTable(
  {
    title: 'Read a photo',
    addHint: 'A picture taken with the camera often holds its serial',
    checkHint: 'A seller’s sample shot often holds the serial',
    verifySerial:
      'This serial was read from the photo. Compare it with the one on the gear.',
    noSerial:
      'This photo holds no serial. Some cameras and lenses never record it, and editors and messaging apps often remove it. Try an original file, or type the serial from the gear.',
    chooseSerial: 'Which serial do you want to check?',
    lensTitle: 'Add the lens too?',
    lensMessage: 'The camera is saved. The photo was taken with: {{name}}.',
    addLens: 'Add the lens',
    skipLens: 'Not now',
  },
  {
    title: 'Beolvasás fotóból',
    addHint: 'A fotó gyakran tartalmazza a kamera sorozatszámát',
    checkHint: 'Az eladó próbaképében gyakran benne van a sorozatszám',
    verifySerial:
      'Ezt a sorozatszámot a fotóból olvastuk be. Vesd össze azzal, ami az eszközön áll.',
    noSerial:
      'Ebben a fotóban nincs sorozatszám. Egyes kamerák és objektívek nem rögzítik, a képszerkesztők és az üzenetküldők pedig gyakran törlik. Próbálj ki egy eredeti fájlt, vagy írd be az eszközről.',
    chooseSerial: 'Melyik sorozatszámot ellenőrzöd?',
    lensTitle: 'Az objektívet is hozzáadod?',
    lensMessage: 'A kamerát elmentettük. A fotó ezzel készült: {{name}}.',
    addLens: 'Objektív hozzáadása',
    skipLens: 'Most nem',
  },
);

export const imports = defineTable(
  {
    title: 'Import a spreadsheet',
    formats: 'CSV or Excel file',
    explanation:
      'Up to {{max}} rows, from your own sheet or from Homebox, Snipe-IT or Shelf. You will see what each row becomes before anything is saved.',
    chooseFile: 'Choose a file',
    changeFile: 'Choose another file',
    encoding: 'Encoding',
    encodings: {
      'utf-8': 'UTF-8',
      'windows-1250': 'Central European',
      'windows-1252': 'Western',
      'utf-16': 'UTF-16',
    },
    columns: 'Columns',
    columnNumber: 'Column {{number}}',
    targets: { kit: 'Kit', ignored: 'Leave out' },
    sheet: 'Sheet',
    headerRow: 'Header',
    noHeader: 'No header',
    question: 'In the column “{{column}}”, what does {{example}} mean?',
    asFraction: '{{value}} (with decimals)',
    asThousands: '{{value}} (a whole number)',
    answerFirst: 'Answer the question above first.',
    defaultCurrency: 'Currency of prices that name none',
    assignOwnNumbers: 'Give own numbers to rows without a serial',
    includeRegistered: 'Also add rows that are already registered',
    skipInvalidRows: 'Leave out rows with errors',
    rowNumber: 'Row {{number}}',
    rowCount_one: '{{count}} row',
    rowCount_other: '{{count}} rows',
    outcomes: { added: 'To add', skipped: 'Skipped', invalid: 'With errors' },
    getsOwnNumber: 'Gets an own number',
    nothingToAdd: 'There is nothing new to add.',
    omittedCount_one: '{{count}} row will be left out.',
    omittedCount_other: '{{count}} rows will be left out.',
    submit_one: 'Import {{count}} item',
    submit_other: 'Import {{count}} items',
    done_one: '{{count}} item imported.',
    done_other: '{{count}} items imported.',
    problems: IMPORT_PROBLEMS as Record<ImportProblemCode, string>,
  },
  {
    title: 'Táblázat importálása',
    formats: 'CSV- vagy Excel-fájl',
    explanation:
      'Legfeljebb {{max}} sor, saját táblázatból vagy Homebox-, Snipe-IT- és Shelf-exportból. Mentés előtt megmutatjuk, mi lesz az egyes sorokból.',
    chooseFile: 'Fájl kiválasztása',
    changeFile: 'Másik fájl kiválasztása',
    encoding: 'Kódolás',
    encodings: {
      'utf-8': 'UTF-8',
      'windows-1250': 'Közép-európai',
      'windows-1252': 'Nyugati',
      'utf-16': 'UTF-16',
    },
    columns: 'Oszlopok',
    columnNumber: '{{number}}. oszlop',
    targets: { kit: 'Készlet', ignored: 'Kimarad' },
    sheet: 'Munkalap',
    headerRow: 'Fejléc',
    noHeader: 'Nincs fejléc',
    question: 'Mit jelent ez az érték: {{example}}? (Oszlop: {{column}})',
    asFraction: '{{value}} (tizedes tört)',
    asThousands: '{{value}} (egész szám)',
    answerFirst: 'Előbb válaszolj a fenti kérdésre.',
    defaultCurrency: 'Pénznem, ahol az ár mellett nincs',
    assignOwnNumbers: 'Saját azonosító, ahol nincs sorozatszám',
    includeRegistered: 'A már nyilvántartott sorok hozzáadása is',
    skipInvalidRows: 'A hibás sorok kihagyása',
    rowNumber: '{{number}}. sor',
    rowCount_one: '{{count}} sor',
    rowCount_other: '{{count}} sor',
    outcomes: { added: 'Bekerül', skipped: 'Kimarad', invalid: 'Hibás' },
    getsOwnNumber: 'Saját azonosítót kap',
    nothingToAdd: 'Nincs új, hozzáadható sor.',
    omittedCount_one: '{{count}} sor kimarad.',
    omittedCount_other: '{{count}} sor kimarad.',
    submit_one: '{{count}} eszköz importálása',
    submit_other: '{{count}} eszköz importálása',
    done_one: 'Importáltunk {{count}} eszközt.',
    done_other: 'Importáltunk {{count}} eszközt.',
    problems: {
      missingName: 'Ebben a sorban nincs se név, se gyártó, se modell.',
      missingSerial:
        'Ebben a sorban nincs sorozatszám. Kaphat saját azonosítót.',
      damagedSerial:
        'A táblázatkezelő számnak nézte a sorozatszámot, és számjegyek vesztek el belőle. Állítsd az oszlopot szöveg formátumúra, majd írd be újra.',
      errorValue:
        'Ebben a cellában hiba áll, vagy a képlete nincs kiszámolva. Nézd meg a táblázatkezelőben, majd mentsd újra a fájlt.',
      ambiguousDate: 'Ez a dátum többféleképpen is érthető.',
      unknownCurrency: 'Ezt a pénznemet nem ismerjük.',
      currencyConflict:
        'Az ár pénzneme {{priceCurrency}}, a sorban viszont {{rowCurrency}} áll.',
      extraCells:
        'Ebben a sorban több cella van, mint a fejlécben, így az értékek elcsúszhattak.',
      alreadyImported: 'Ezt a sort már importáltad.',
      alreadyRegistered: 'Ez a sorozatszám már szerepel nálad: {{name}}.',
      duplicateRow:
        'Ugyanez a gyártó és sorozatszám egy másik sorban is szerepel: {{row}}. sor.',
      notAnItem: 'Ez a sor összesítés, megjegyzés vagy megismételt fejléc.',
      unknownCategory: 'Ilyen kategóriánk nincs, ezért a megjegyzésbe kerül.',
      nameShortened:
        'A nevet lerövidítettük. A teljes név a megjegyzésbe kerül.',
    },
  },
);
