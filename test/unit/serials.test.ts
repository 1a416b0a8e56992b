import { generateOwnNumber } from '@kitwarden/contract/codes';
import {
  getSimilarityKeys,
  normalizeSerial,
  serialListSchema,
  serialSchema,
} from '@kitwarden/contract/serials';
import { describeIssue } from '@kitwarden/contract/validation';
import fc from 'fast-check';

const SEED = 20270108;
const serialArbitrary = fc.stringMatching(/^[A-Z0-9]{3,20}$/);

function getErrorCode(text) {
  return describeIssue(serialSchema.safeParse(text).error.issues[0]).code;
}

describe('normalizeSerial', () => {
  test.each([
    ['ab-1234 x', 'AB1234X'],
    ['48\u00a0217\u00a0730', '48217730'],
    ['4821–7730', '48217730'],
    ['4821\u22127730', '48217730'],
    ['\u200b4821\u00ad7730\ufeff', '48217730'],
    ['ＡＢ－１２３４', 'AB1234'],
    ['12.34/56\\78', '12345678'],
    ['003021000450', '003021000450'],
  ])('turns %j into %s', (text, expected) => {
    expect(normalizeSerial(text)).toBe(expected);
  });

  test('is idempotent, so the app and the server can both apply it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        const serial = normalizeSerial(text);
        expect(normalizeSerial(serial)).toBe(serial);
      }),
      { seed: SEED, numRuns: 3000 },
    );
  });

  test('ignores case and separators at any position', () => {
    const separator = fc.constantFrom(...' -–—./\u00a0\u200b\u2060\u202f\t\n');
    fc.assert(
      fc.property(serialArbitrary, separator, (serial, character) => {
        expect(normalizeSerial([...serial.toLowerCase()].join(character))).toBe(
          serial,
        );
      }),
      { seed: SEED },
    );
  });
});

describe('getSimilarityKeys', () => {
  function areSimilar(first, second) {
    const [firstKeys, secondKeys] = [first, second]
      .map(normalizeSerial)
      .map(getSimilarityKeys);
    return firstKeys.some(key => secondKeys.includes(key));
  }

  test.each([
    ['AB0123', 'A8O1Z3'],
    ['15L7', 'IS17'],
    ['(01)04549292157345(21)032021009999', '032021009999'],
    ['010454929215734521032021009999', '032021009999'],
    ['S01-3312345-A', '3312345'],
    ['6112345 (body)', 'Body No. 6112345'],
    ['N° 6112345', 'Serial num 6112345'],
    ['Serien-Nr. 6112345', 'Gyári sz.: 6112345'],
    ['003021000450', '3021000450'],
    ['S/N: 4821773', '4821773'],
    ['No. 004821773', '4821773'],
    ['Sorozatszám: 4821773', '#4821773'],
  ])('equates %s with %s', (first, second) => {
    expect(areSimilar(first, second)).toBe(true);
  });

  test('ignores a label before any serial', () => {
    const labelArbitrary = fc.constantFrom(
      'S',
      'S/N',
      'S/N:',
      'S/Nr.',
      'No.',
      'Serial',
      'Serial no.',
      'Serial number:',
      'Sorozatszám:',
    );
    fc.assert(
      fc.property(labelArbitrary, serialArbitrary, (label, serial) => {
        expect(areSimilar(`${label} ${serial}7`, `${serial}7`)).toBe(true);
      }),
      { seed: SEED, numRuns: 3000 },
    );
  });

  test('never equates two different numbers', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 1e9 }),
        fc.integer({ min: 1, max: 1000 }),
        fc.constantFrom('', 'S'),
        (serial, distance, prefix) => {
          expect(
            areSimilar(`${prefix}${serial}`, `${prefix}${serial + distance}`),
          ).toBe(false);
        },
      ),
      { seed: SEED },
    );
  });
});

describe('serialSchema', () => {
  test.each(['a-1', '', 'A'.repeat(41)])('refuses the length of %j', text => {
    expect(getErrorCode(text)).toBe('serialLength');
  });

  test.each([
    'TBD',
    'none',
    'nincs',
    'ismeretlen',
    'N/A',
    '-',
    '???',
    '0000000',
    'Hiányzik',
  ])('refuses the placeholder %j', text => {
    expect(getErrorCode(text)).toBe('serialPlaceholder');
  });

  test('refuses two serials in one field', () => {
    expect(getErrorCode('6012345, 7012345')).toBe('severalSerials');
  });

  test('accepts an own number unchanged', () => {
    const ownNumber = generateOwnNumber();
    expect(serialSchema.parse(ownNumber)).toBe(ownNumber);
  });

  test('keeps one of two spellings of the same serial', () => {
    expect(serialListSchema.parse(['ab-123', 'AB 123'])).toEqual(['AB123']);
  });
});
