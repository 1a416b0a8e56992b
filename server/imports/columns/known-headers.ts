import type { ColumnTarget } from '@kitwarden/contract/imports';
import { SPREADSHEET_TEXTS } from '../../exports/spreadsheet-texts';

function splitList(text: string): string[] {
  return text.split(',');
}

/**
 * English and Hungarian headers, with those of our own export, Homebox, Snipe-IT
 * and Shelf. When two columns fit one field, the header listed first wins.
 */
export const KNOWN_HEADERS: Record<ColumnTarget, string[]> = {
  name: splitList(`
    item name, asset name, product name, eszköz neve, eszköznév, termék neve,
    terméknév, megnevezés, name, név, title, elnevezés, item, asset, product,
    equipment, gear, device, eszköz, termék, tétel, tárgy, felszerelés,
    item description, description, leírás`),
  category: splitList(`
    category, kategória, category name, item type, gear type, equipment type,
    asset type, eszköztípus, fajta, csoport, type, kind`),
  manufacturer: splitList(`
    manufacturer, gyártó, brand, márka, make, maker, mfr, gyártmány`),
  model: splitList(`
    model, modell, model name, asset model, típus, model number, model no,
    modellszám, típusszám, make and model, make/model`),
  serials: splitList(`
    serial, serials, serial number, serial numbers, serial no, serial nr,
    serial num, s/n, sorozatszám, sorozatszámok, gyári szám, gyártási szám,
    szériaszám, gy. sz., own number, saját azonosító`),
  purchaseDate: splitList(`
    purchase date, date of purchase, date purchased, purchased, purchased on,
    purchase time, bought, bought on, date bought, acquired, date acquired,
    acquisition date, vásárlás dátuma, vásárlás ideje, vásárlás időpontja,
    vásárlás napja, vásárlási dátum, vásárlás, vásárolva, beszerzés dátuma,
    beszerzés ideje, beszerzési dátum, beszerzés, beszerezve, vétel dátuma,
    invoice date, számla kelte, date, dátum`),
  price: splitList(`
    purchase price, purchase cost, price paid, vételár, beszerzési ár,
    vásárlási ár, price, ár, bruttó ár, cost, beszerzési érték, bruttó érték,
    unit price, egységár, nettó ár, value, valuation, érték, összeg`),
  currency: splitList('currency, currency code, pénznem, deviza, valuta'),
  seller: splitList(`
    seller, eladó, purchase from, purchased from, bought from, supplier, vendor,
    retailer, dealer, shop, store, vásárlás helye, beszerzés helye, beszállító,
    szállító, kereskedő, bolt, üzlet`),
  warrantyEnd: splitList(`
    warranty end, warranty ends, warranty end date, warranty expires,
    warranty expiry, warranty expiry date, warranty expiration,
    warranty expiration date, warranty until, garancia vége, garancia lejárata,
    garancia lejárat, garancia lejár, jótállás vége, jótállás lejárata,
    warranty, garancia, jótállás`),
  warrantyNotes: splitList(`
    warranty notes, warranty details, garancia részletei, garancia megjegyzés`),
  notes: splitList(`
    notes, note, asset notes, comments, comment, remarks, description,
    megjegyzés, megjegyzések, jegyzet, jegyzetek, leírás`),
  kit: splitList('kit, kits, kit name, készlet, készletek, szett'),
  // A status follows from loans, reports and transfers, so it is not imported.
  ignored: Object.values(SPREADSHEET_TEXTS).map(texts => texts.headers.status),
};

/** These stand above an end date, or above a period such as "2 years". */
export const GENERAL_WARRANTY_HEADERS = ['warranty', 'garancia', 'jótállás'];
