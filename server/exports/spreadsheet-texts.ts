import type { Category } from '@kitwarden/contract/categories';
import type { ItemFieldName } from '@kitwarden/contract/item-fields';
import type { ItemStatus } from '@kitwarden/contract/status';
import type { Language } from '@kitwarden/contract/users';

export interface SpreadsheetTexts {
  gearSheet: string;
  archivedSheet: string;
  headers: Record<ItemFieldName | 'kit' | 'status', string>;
  categories: Record<Category, string>;
  statuses: Record<ItemStatus, string>;
}

const english: SpreadsheetTexts = {
  gearSheet: 'Gear',
  archivedSheet: 'Archived',
  headers: {
    name: 'Name',
    category: 'Category',
    manufacturer: 'Manufacturer',
    model: 'Model',
    serials: 'Serial',
    purchaseDate: 'Purchase date',
    price: 'Price',
    currency: 'Currency',
    seller: 'Seller',
    warrantyEnd: 'Warranty end',
    warrantyNotes: 'Warranty notes',
    notes: 'Notes',
    kit: 'Kits',
    status: 'Status at export',
  },
  categories: {
    camera: 'Camera',
    lens: 'Lens',
    drone: 'Drone',
    audio: 'Audio',
    lighting: 'Lighting',
    accessory: 'Accessory',
    other: 'Other',
  },
  statuses: {
    active: 'Active',
    lent: 'Lent',
    lost: 'Lost',
    stolen: 'Stolen',
    transferPending: 'Transfer pending',
  },
};

const hungarian: SpreadsheetTexts = {
  gearSheet: 'Felszerelés',
  archivedSheet: 'Archivált',
  headers: {
    name: 'Név',
    category: 'Kategória',
    manufacturer: 'Gyártó',
    model: 'Modell',
    serials: 'Sorozatszám',
    purchaseDate: 'Vásárlás dátuma',
    price: 'Ár',
    currency: 'Pénznem',
    seller: 'Eladó',
    warrantyEnd: 'Garancia vége',
    warrantyNotes: 'Garancia részletei',
    notes: 'Megjegyzés',
    kit: 'Készletek',
    status: 'Állapot exportáláskor',
  },
  categories: {
    camera: 'Kamera',
    lens: 'Objektív',
    drone: 'Drón',
    audio: 'Hangtechnika',
    lighting: 'Világítás',
    accessory: 'Tartozék',
    other: 'Egyéb',
  },
  statuses: {
    active: 'Aktív',
    lent: 'Kölcsönadva',
    lost: 'Elveszett',
    stolen: 'Ellopták',
    transferPending: 'Átadás alatt',
  },
};

export const SPREADSHEET_TEXTS: Record<Language, SpreadsheetTexts> = {
  en: english,
  hu: hungarian,
};
