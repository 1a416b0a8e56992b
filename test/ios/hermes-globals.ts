const MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder'];
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Removes what Node has and Hermes lacks, for the rest of the test file. */
export function removeGlobalsMissingInHermes() {
  MISSING_GLOBALS.forEach(name => Reflect.deleteProperty(globalThis, name));
  MISSING_INTL_CONSTRUCTORS.forEach(name => Reflect.deleteProperty(Intl, name));
  Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
  Reflect.deleteProperty(Array.prototype, 'toSorted');
}
