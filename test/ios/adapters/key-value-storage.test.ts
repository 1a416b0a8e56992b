import { keyValueStorage } from '../../../native/key-value-storage';

afterEach(() =>
  keyValueStorage.getAllKeys().forEach(keyValueStorage.removeItem),
);

test('returns null for a missing key', () => {
  expect(keyValueStorage.getItem('theme')).toBeNull();
});

test.each(['Állvány', ''])('returns the stored value "%s"', value => {
  keyValueStorage.setItem('name', value);

  expect(keyValueStorage.getItem('name')).toBe(value);
});

test('omits a removed key from the list of keys', () => {
  keyValueStorage.setItem('theme', 'dark');
  keyValueStorage.setItem('language', 'hu');

  keyValueStorage.removeItem('theme');

  expect(keyValueStorage.getAllKeys()).toEqual(['language']);
});
