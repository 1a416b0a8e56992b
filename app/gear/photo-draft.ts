import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { PhotoReading } from '@kitwarden/contract/photo-readings';
import { compact } from 'es-toolkit';
import type { ItemDraft } from '../types/navigation';
import { formatManufacturerAndModel } from './item-text';

function toFields(
  category: 'camera' | 'lens',
  manufacturer: string | null,
  model: string | null,
  serial: string | null,
): Partial<ItemFields> {
  const identity = { manufacturer: manufacturer ?? '', model: model ?? '' };
  return {
    ...identity,
    category,
    name: formatManufacturerAndModel(identity),
    serials: compact([serial]),
  };
}

export function toItemDraft(reading: PhotoReading): ItemDraft {
  const {
    manufacturer,
    model,
    bodySerial,
    lensManufacturer,
    lensModel,
    lensSerial,
  } = reading;
  const hasLens = lensModel !== null || lensSerial !== null;
  return {
    isFromPhoto: true,
    fields: toFields('camera', manufacturer, model, bodySerial),
    lensFields: hasLens
      ? toFields('lens', lensManufacturer, lensModel, lensSerial)
      : undefined,
  };
}
