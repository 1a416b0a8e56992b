import {
  findKnownManufacturer,
  normalizeManufacturer,
} from '@kitwarden/contract/manufacturers';

test.each([
  ['Nikon', 'NIKON CORPORATION'],
  ['Nikon', 'nikon '],
  ['Fuji', 'FUJIFILM'],
  ['Lumix', 'Panasonic'],
  ['OLYMPUS IMAGING CORP.', 'OM System'],
  ['Røde', 'Rode'],
])('%s and %s are one manufacturer', (first, second) => {
  expect(normalizeManufacturer(first)).toBe(normalizeManufacturer(second));
});

test('Canon and Sigma are different manufacturers', () => {
  expect(normalizeManufacturer('Canon')).not.toBe(
    normalizeManufacturer('Sigma'),
  );
});

test('a corporate name maps to the usual spelling', () => {
  expect(findKnownManufacturer('LEICA CAMERA AG')).toBe('Leica');
});
