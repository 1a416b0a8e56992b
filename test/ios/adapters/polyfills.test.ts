import { removeGlobalsMissingInHermes } from '../hermes-globals';

beforeAll(() => {
  removeGlobalsMissingInHermes();
  require('../../../native/polyfills');
});

test.each(['en', 'en-GB', 'hu'])(
  'selects plural categories for "%s"',
  language => {
    const rules = new Intl.PluralRules(language);

    expect([0, 1, 2].map(count => rules.select(count))).toEqual([
      'other',
      'one',
      'other',
    ]);
  },
);

test('provides the random values that UUIDs need', () => {
  const { v4: createUuid } = require('uuid');

  expect(createUuid()).not.toBe(createUuid());
});
