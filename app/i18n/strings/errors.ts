import { ERRORS } from '@kitwarden/contract/errors';
import {
  MAX_FILE_MEGABYTES,
  MAX_LENGTH,
  MAX_PHOTOS_PER_ITEM,
  MIN_LENGTH,
} from '@kitwarden/contract/limits';
import { mapValues } from 'es-toolkit';
import { defineTable } from '../define-table';

export const errors = defineTable(
  {
    ...mapValues(ERRORS, ([, message]): string => message),
    offline: 'You are offline.',
    localFileMissing: 'The file is no longer on this device.',
    changeRefused:
      'An earlier edit of this gear could not be saved. See Sync in Settings, or try again to go on without it.',
    unexpected: 'That did not work. Try again.',
  },
  {
    offline: 'Nincs internetkapcsolat.',
    localFileMissing: 'A fájl már nincs meg ezen a készüléken.',
    changeRefused:
      'Az eszköz egy korábbi módosítását nem sikerült menteni. Nézd meg a Beállításokban, a Szinkronizálás alatt, vagy próbáld újra, ha nélküle folytatnád.',
    unexpected: 'Ez most nem sikerült. Próbáld újra.',

    required: 'Töltsd ki ezt a mezőt.',
    invalidValue: 'Ez az érték nem érvényes.',
    tooShort: 'Legalább {{min}} karakter kell.',
    tooLong: 'Legfeljebb {{max}} karakter lehet.',
    tooMany: 'Legfeljebb {{max}} lehet.',
    invalidCharacters:
      'A szövegben olyan karakter van, amelyet nem lehet elmenteni.',
    invalidEmail: 'Adj meg egy e-mail-címet, például: nev@example.com.',
    invalidDate: 'Ez nem érvényes dátum.',
    dateInFuture: 'A dátum nem lehet a jövőben.',
    dueBeforeStart: 'A határidő nem lehet korábbi a kölcsönadás kezdeténél.',
    serialLength: `A sorozatszám ${MIN_LENGTH.serial}–${MAX_LENGTH.serial} karakter hosszú lehet.`,
    serialPlaceholder:
      'Ez nem sorozatszám. Ha az eszköznek nincs, adj neki saját azonosítót.',
    severalSerials: 'Egyszerre egy sorozatszámot adj meg.',
    invalidAmount: 'Adj meg egy összeget, például: 1299,50.',
    ambiguousAmount:
      'Ez kétféleképpen is érthető: {{grouped}} vagy {{fractional}}. Írd be ezreselválasztó nélkül, legfeljebb két tizedesjeggyel.',
    currencyRequired: 'Válassz pénznemet.',

    malformedRequest: 'A kérést nem sikerült értelmezni.',
    unauthorized: 'Lépj be újra.',
    notFound: 'Ez már nem található.',
    bodyTooLarge: 'Túl nagy az elküldött adat.',
    internalError: 'Hiba történt nálunk. Próbáld újra.',
    unavailable: 'A Kitwarden most nem érhető el. Próbáld újra később.',

    invalidSignInCode: 'A kód hibás, vagy már lejárt.',
    accountSuspended: 'Ezt a fiókot felfüggesztettük.',
    aliasRequired: 'Előbb válassz becenevet.',
    tooManySignInAttempts: 'Túl sok próbálkozás, próbáld később.',

    itemReadOnly: 'Az eszköz nem módosítható, amíg átadás alatt van.',
    itemArchived: 'Az archivált eszköz nem módosítható.',
    alreadyLent: 'Ezt az eszközt már kölcsönadtad.',
    flaggedSinceDeletion:
      'Az eszközt időközben elveszettként vagy lopottként jelentetted be, ezért nem töröltük.',
    limitReached: 'Elérted a felső határt: {{max}}.',
    itemDeleted: 'Ezt az eszközt már törölted.',
    itemTransferred: 'Ez az eszköz már az új tulajdonosáé.',
    entryDeleted: 'Ezt a bejegyzést már törölted.',

    emptyFile: 'A fájl üres.',
    tooManyPhotos: `Egy eszközhöz legfeljebb ${MAX_PHOTOS_PER_ITEM} fotó tartozhat.`,
    fileTooLarge: `A fájl nagyobb, mint ${MAX_FILE_MEGABYTES} MB.`,
    unsupportedPhoto: 'Ez a fájl nem JPEG-, PNG- vagy WebP-kép.',
    unsupportedDocument: 'Ez a fájl nem PDF, és nem is kép.',
    unsupportedHeic:
      'Ez a kép HEIC formátumú. Válaszd ki a fotókönyvtárból, vagy mentsd el JPEG formátumban.',
    corruptImage: 'A kép sérült, nem lehet megnyitni.',
    imageTooLarge: 'A kép nagyobb, mint {{max}} megapixel.',

    alreadyFlagged: 'Ezt az eszközt már bejelentetted.',
    flagClosed: 'Ez a bejelentés már lezárult.',
    ownFlag: 'Ez a saját bejelentésed.',
    tooManyChecks: 'Túl sok ellenőrzés, próbáld később.',
    tooManyFlags: 'Túl sok bejelentés, próbáld később.',

    blocked: 'A tulajdonos nem fogad üzeneteket.',
    ownerOnly: 'Ezt csak a tulajdonos teheti meg.',
    threadReadOnly: 'Ebbe a beszélgetésbe már nem lehet írni.',
    tooManyMessages: 'Túl sok üzenet, próbáld később.',
    tooManyReports: 'Túl sok panasz, próbáld később.',

    invalidTransferCode: 'Az átadási kód hibás, vagy már nem érvényes.',
    ownTransfer: 'A saját átadásodat nem fogadhatod el.',
    transferWhileFlagged: 'Elveszett vagy ellopott eszközt nem lehet átadni.',
    transferWhileLent:
      'A kölcsönadott eszközt csak akkor adhatod át, ha visszakaptad.',
    transferClosed: 'Ez az átadás már lezárult.',
    tooManyTransferAttempts: 'Túl sok hibás kód, próbáld később.',

    tooManyRows:
      'A fájlban több mint {{max}} sor van. Bontsd részekre, és importáld őket külön.',
    unsupportedSpreadsheet:
      'Ez a fájl nem olvasható táblázatként. Mentsd el CSV vagy .xlsx formátumban.',
    wrongEncoding:
      'A fájl kódolása nem {{encoding}}. Válaszd ki, milyen kódolással mentették.',
    unclosedQuote: 'Lezáratlan idézőjel van ebben a sorban: {{row}}.',
    invalidRows: 'Néhány sor hibás. Javítsd ki vagy hagyd ki őket.',
    spreadsheetTooLarge:
      'Ez a táblázat túl nagy. Másold az eszközöket kisebb fájlokba, és azokat importáld.',
    noRows: 'A fájlban nincs importálható sor.',
    unreadablePhoto: 'Ez a fájl nem JPEG-, HEIC- vagy RAW-fotó.',
    truncatedPhoto:
      'A fotóban tárolt kameraadatokat nem sikerült végigolvasni.',
  },
);
