import { flattenObject, mapValues } from 'es-toolkit';
import { i18n } from '../../app/i18n/i18n';

const english = flattenObject(i18n.getResourceBundle('en', 'translation'));
const hungarian = flattenObject(i18n.getResourceBundle('hu', 'translation'));

function listPlaceholders(text) {
  return new Set(text.match(/{{\w+}}/g));
}

test('both languages have the same keys and placeholders', () => {
  expect(mapValues(hungarian, listPlaceholders)).toEqual(
    mapValues(english, listPlaceholders),
  );
});

test('no Hungarian text glues a suffix to a name or number', () => {
  expect(
    Object.values(hungarian).filter(text => /\}\}”?-?\p{L}/u.test(text)),
  ).toEqual([]);
});

test('no Hungarian article depends on the value after it', () => {
  expect(
    Object.values(hungarian).filter(text => /(?:^|\s)az? „?{{/i.test(text)),
  ).toEqual([]);
});

test('a user’s text is not interpreted as a template', () => {
  expect(
    i18n.t('inbox.ownMessage', { text: '$t(common.save) {{text}} $& <b>' }),
  ).toBe('You: $t(common.save) {{text}} $& <b>');
});
