// Hermes has neither crypto.getRandomValues nor Intl.PluralRules. Pass the latter
// exactly 'en' or 'hu': matching 'en-GB' needs Intl.Locale, which is missing too.
import 'react-native-get-random-values';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hu.js';
