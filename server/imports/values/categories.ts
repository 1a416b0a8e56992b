import type { Category } from '@kitwarden/contract/categories';
import { foldText } from '@kitwarden/contract/text';

/**
 * The first match wins, so that a "camera bag" is an accessory and a "camera
 * lens" a lens. Hungarian stems also match inside a compound, as in "fotóstáska".
 */
const CATEGORY_PATTERNS: [Category, english: RegExp, hungarian: RegExp][] = [
  [
    'accessory',
    /\b(?:accessor(?:y|ies)|batter(?:y|ies)|(?:adapter|backpack|bag|cable|cage|cap|card|case|charger|filter|gimbal|grip|hood|monitor|monopod|stand|strap|tripod)s?)\b/,
    /tartozek|kiegeszito|akku|allvany|hatizsak|kabel|kartya|markolat|szuro|taska|tolto|fenymero/,
  ],
  ['drone', /\b(?:drone|quadcopter|uav)s?\b/, /dron(?:ok)?\b/],
  [
    'audio',
    /\b(?:audio|sound|(?:headphone|lavalier|mic|microphone|recorder)s?)\b/,
    /\bhang(?:\b|techn|rogz|felv|eszk)|mikrofon|mikroport|fejhallgato/,
  ],
  [
    'lighting',
    /\b(?:lighting|flash(?:es)?|softbox(?:es)?|(?:lamp|light|reflector|speedlight|speedlite|strobe)s?)\b/,
    /vilagit|vaku|lampa|derito|fenytechn|\bfeny(?:ek)?\b/,
  ],
  [
    'lens',
    /\b(?:lens(?:es)?|optics|teleconverters?)\b/,
    /objektiv|optika|lencse|\bobi\b/,
  ],
  [
    'camera',
    /\b(?:bod(?:y|ies)|mirrorless|(?:camcorder|camera|dslr)s?)\b/,
    /kamera|fenykepezo|vaz(?:ak)?\b|\bmilc\b/,
  ],
  ['other', /^(?:others?|misc|miscellaneous)$/, /^egyeb$/],
];

export function findCategory(text: string): Category | null {
  const folded = foldText(text);
  const match = CATEGORY_PATTERNS.find(
    ([, english, hungarian]) => english.test(folded) || hungarian.test(folded),
  );
  return match?.[0] ?? null;
}
