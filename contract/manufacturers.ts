import { foldText } from './text';

/** Display names of the manufacturers that the editor suggests. */
export const KNOWN_MANUFACTURERS = [
  'Apple',
  'Aputure',
  'ARRI',
  'Atomos',
  'Audio-Technica',
  'Autel',
  'Benro',
  'Blackmagic',
  'Broncolor',
  'Canon',
  'DJI',
  'Elinchrom',
  'Fujifilm',
  'Gitzo',
  'Godox',
  'GoPro',
  'Hasselblad',
  'Insta360',
  'Kodak',
  'Laowa',
  'Leica',
  'Manfrotto',
  'Minolta',
  'Nanlite',
  'Nikon',
  'Olympus',
  'Panasonic',
  'Peak Design',
  'Pentax',
  'Phase One',
  'Profoto',
  'RED',
  'Ricoh',
  'Røde',
  'Samsung',
  'Samyang',
  'SanDisk',
  'Sekonic',
  'Sennheiser',
  'Shure',
  'Sigma',
  'SmallRig',
  'Sony',
  'Tamron',
  'Tascam',
  'Tokina',
  'Viltrox',
  'Voigtländer',
  'Zeiss',
  'Zhiyun',
  'Zoom',
] as const;

const CORPORATE_WORDS = new Set([
  'ag',
  'camera',
  'cameras',
  'co',
  'company',
  'corp',
  'corporation',
  'electronics',
  'gmbh',
  'imaging',
  'inc',
  'kft',
  'limited',
  'llc',
  'ltd',
  'microphones',
  'optical',
  'technology',
  'zrt',
]);

const SYNONYMS = new Map([
  ['autelrobotics', 'autel'],
  ['blackmagicdesign', 'blackmagic'],
  ['carlzeiss', 'zeiss'],
  ['eastmankodak', 'kodak'],
  ['fuji', 'fujifilm'],
  ['fujinon', 'fujifilm'],
  ['fujiphotofilm', 'fujifilm'],
  ['lumix', 'panasonic'],
  ['nikkor', 'nikon'],
  ['omdigitalsolutions', 'olympus'],
  ['omsystem', 'olympus'],
  ['panasoniclumix', 'panasonic'],
]);

/** One key for every spelling: "NIKON CORPORATION" and "nikon " are equal. */
export function normalizeManufacturer(text: string): string {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  const key = words
    .filter((word, index) => index === 0 || !CORPORATE_WORDS.has(word))
    .join('');
  return SYNONYMS.get(key) ?? key;
}

const DISPLAY_NAMES = new Map<string, string>(
  KNOWN_MANUFACTURERS.map(name => [normalizeManufacturer(name), name]),
);

/** The usual spelling of a known manufacturer, else null. */
export function findKnownManufacturer(text: string): string | null {
  return DISPLAY_NAMES.get(normalizeManufacturer(text)) ?? null;
}

/** Items of one owner are duplicates when they share one of these keys. */
export function getDuplicateKeys(item: {
  manufacturer: string;
  serials: readonly string[];
}): string[] {
  const manufacturerNorm = normalizeManufacturer(item.manufacturer);
  return item.serials.map(serial => `${manufacturerNorm} ${serial}`);
}
