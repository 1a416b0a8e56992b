import {
  addToDate,
  type CalendarDate,
  getLocalDate,
} from '@kitwarden/contract/dates';
import type { IncidentFields } from '@kitwarden/contract/flags';
import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { LoanFields } from '@kitwarden/contract/loans';
import type { ServiceFields } from '@kitwarden/contract/services';

export interface SampleItem {
  fields: Pick<
    ItemFields,
    'name' | 'category' | 'manufacturer' | 'model' | 'serials'
  > &
    Partial<ItemFields>;
  /** One drawn photo for each background colour. */
  photoBackgrounds?: string[];
  hasInvoice?: boolean;
  isInKit?: boolean;
  service?: Partial<ServiceFields>;
  loan?: Partial<LoanFields>;
  incident?: Partial<IncidentFields>;
}

export interface SampleAccount {
  email: string;
  alias: string;
  kitName?: string;
  /** In the order in which they are added, so the last one is first in the list. */
  items: SampleItem[];
}

export const STOLEN_SERIAL = '1581F67QC234';

export function getDateFromToday(dayCount: number): CalendarDate {
  return addToDate(getLocalDate(new Date()), dayCount, 'day');
}

const ownerItems: SampleItem[] = [
  {
    fields: {
      name: 'Travel tripod',
      category: 'accessory',
      manufacturer: 'Peak Design',
      model: 'Carbon',
      serials: ['KW7HC4MXT9'],
      price: '620',
      currency: 'EUR',
    },
  },
  {
    fields: {
      name: 'On-camera flash',
      category: 'lighting',
      manufacturer: 'Godox',
      model: 'V1',
      serials: ['M23H004417'],
      price: '104900',
      currency: 'HUF',
    },
    photoBackgrounds: ['#e9c46a'],
    isInKit: true,
  },
  {
    fields: {
      name: 'Shotgun mic',
      category: 'audio',
      manufacturer: 'Røde',
      model: 'NTG5',
      serials: ['CR0481127'],
      price: '189000',
      currency: 'HUF',
    },
    photoBackgrounds: ['#c9b6e4'],
    loan: {
      borrowerName: 'Film club',
      start: getDateFromToday(-2),
      due: getDateFromToday(12),
    },
  },
  {
    fields: {
      name: 'Mavic 3 Pro',
      category: 'drone',
      manufacturer: 'DJI',
      model: 'Mavic 3 Pro',
      serials: [STOLEN_SERIAL],
      purchaseDate: getDateFromToday(-420),
      price: '2099',
      currency: 'EUR',
    },
    photoBackgrounds: ['#9fd0e8'],
    hasInvoice: true,
    incident: {
      type: 'stolen',
      date: getDateFromToday(-5),
      place: 'Car park, Margaret Island',
      publicNote: 'Orange tape on the rear left arm.',
    },
  },
  {
    fields: {
      name: 'RF 70–200 mm f/2.8',
      category: 'lens',
      manufacturer: 'Canon',
      model: 'RF 70-200mm F2.8 L IS USM',
      serials: ['9230001187'],
      purchaseDate: getDateFromToday(-300),
      price: '1089900',
      currency: 'HUF',
      warrantyEnd: getDateFromToday(430),
    },
    photoBackgrounds: ['#f0b8a0'],
    isInKit: true,
    loan: {
      borrowerName: 'Second shooter',
      start: getDateFromToday(-9),
      due: getDateFromToday(-2),
    },
  },
  {
    fields: {
      name: 'Main body',
      category: 'camera',
      manufacturer: 'Canon',
      model: 'EOS R5',
      serials: ['032021001234'],
      purchaseDate: getDateFromToday(-710),
      price: '1549900',
      currency: 'HUF',
      seller: 'Camera shop, Budapest',
      warrantyEnd: getDateFromToday(21),
    },
    photoBackgrounds: ['#b7d7bd', '#d9d4cc'],
    hasInvoice: true,
    isInKit: true,
    service: {
      date: getDateFromToday(-120),
      provider: 'Authorised service',
      description: 'Sensor cleaning',
      cost: '14900',
      currency: 'HUF',
    },
  },
];

const buyerItems: SampleItem[] = [
  {
    fields: {
      name: 'Street camera',
      category: 'camera',
      manufacturer: 'Fujifilm',
      model: 'X-T5',
      serials: ['2CA10457'],
      price: '699900',
      currency: 'HUF',
    },
    photoBackgrounds: ['#d9d4cc'],
  },
];

export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  {
    email: 'owner@example.com',
    alias: 'Golden Hour',
    kitName: 'Wedding bag',
    items: ownerItems,
  },
  { email: 'buyer@example.com', alias: 'Night Owl', items: buyerItems },
];
