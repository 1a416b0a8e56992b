import { MAX_LENGTH } from '@kitwarden/contract/limits';
import { findKnownManufacturer } from '@kitwarden/contract/manufacturers';
import { foldText } from '@kitwarden/contract/text';
import { listTagValues, type Tags } from './exiftool';

interface GearName {
  manufacturer: string | null;
  model: string | null;
}

// "18-55mm", or Leica's "1:3.5-5.6 / 18-56". Other values are internal codes.
const LENS_SPECIFICATION = /\d ?mm|\b1:\d|\d\/F?\d/i;
// ExifTool lists the candidates for an id that several lenses share, and a phone
// names its built-in "back camera".
const UNUSABLE_LENS_NAME = /^Unknown| or |\bcamera\b/i;
// As in "AF-S Nikkor 50mm" and "smc PENTAX-FA 77mm".
const INNER_LENS_BRAND = /nikkor|pentax/i;

export function readBodyName(tags: Tags): GearName {
  const [make = ''] = listTagValues(tags, 'Make');
  const [model = ''] = listTagValues(tags, 'Model');
  return createGearName(make, model);
}

export function readLensName(tags: Tags): GearName {
  const model = listTagValues(tags, 'LensID', 'LensModel', 'LensType').find(
    name => LENS_SPECIFICATION.test(name) && !UNUSABLE_LENS_NAME.test(name),
  );
  if (model === undefined) {
    return { manufacturer: null, model: null };
  }
  const [make] = listTagValues(tags, 'LensMake');
  return createGearName(make ?? INNER_LENS_BRAND.exec(model)?.[0] ?? '', model);
}

function getFirstWord(text: string): string {
  return text.split(' ')[0] ?? '';
}

/** A brand that leads the model wins: Ricoh is the maker of a "PENTAX K-1". */
function createGearName(make: string, fullModel: string): GearName {
  const brand = getFirstWord(fullModel);
  const manufacturer =
    findKnownManufacturer(brand) ??
    findKnownManufacturer(make) ??
    findKnownManufacturer(getFirstWord(make)) ??
    make;
  const model =
    foldText(brand) === foldText(getFirstWord(manufacturer))
      ? fullModel.slice(brand.length)
      : fullModel;
  return {
    manufacturer: truncateText(manufacturer, MAX_LENGTH.manufacturer),
    model: truncateText(model, MAX_LENGTH.model),
  };
}

function truncateText(text: string, maxLength: number): string | null {
  return text.trim().slice(0, maxLength) || null;
}
