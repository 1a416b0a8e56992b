/** Maximum length of each text field, in characters. */
export const MAX_LENGTH = {
  alias: 30,
  borrowerName: 80,
  contactNote: 200,
  documentTitle: 120,
  email: 254,
  itemName: 80,
  kitName: 60,
  manufacturer: 60,
  message: 1000,
  model: 60,
  notes: 4000,
  place: 200,
  provider: 120,
  publicNote: 300,
  reportReason: 500,
  reportRef: 80,
  seller: 120,
  serial: 40,
  serviceDescription: 500,
  warrantyNotes: 1000,
} as const;

export const MIN_LENGTH = { alias: 2, serial: 3 } as const;

export const MAX_SERIALS_PER_ITEM = 5;
export const MAX_PHOTOS_PER_ITEM = 10;
export const MAX_DOCUMENTS_PER_ITEM = 100;
export const MAX_SERVICES_PER_ITEM = 500;
export const MAX_LOANS_PER_ITEM = 1000;
export const MAX_KITS_PER_OWNER = 500;
/** Applies to every request that names several items, and to import rows. */
export const MAX_ITEMS_PER_REQUEST = 5000;

/** Size of the file alone, without its multipart envelope. */
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const MAX_NOTICES_PER_CLAIM = 50;
export const MAX_CHECKS_PER_HOUR = 30;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const TRANSFER_CODE_LENGTH = 8;
export const TRANSFER_LIFETIME_HOURS = 48;
export const WARRANTY_WARNING_DAYS = 30;
export const DELETED_ITEM_RETENTION_DAYS = 30;
/** How long reports, blocks and suspensions outlive a deleted account. */
export const MODERATION_RETENTION_DAYS = 365;
