import { readFile } from 'node:fs/promises';
import { i18n } from '../../../app/i18n/i18n';
import { readSignInCode } from '../../../dev/mailbox';
import { storeSession } from './stored-session';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const IPAD = { width: 1180, height: 820 };

/** Ends a hung action. It is not a speed check, so it allows for a stalled machine. */
const ACTION_TIMEOUT_MS = 60_000;
const LOCALES = { en: 'en-GB', hu: 'hu-HU' };
const IGNORED_MESSAGES = [
  // Chromium logs these for refused requests and lost connections, which tests cause on purpose.
  'Failed to load resource',
  'WebSocket connection',
  // react-native-web logs this when react-native-modal listens for Android's back button.
  'BackHandler is not supported on web',
];

/** Opens the preview as on a new device, and drives it by what a user can see. */
export async function launchApp(
  browser,
  previewUrl,
  { language = 'en', session = null, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: LOCALES[language],
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const loggedErrors = [];
  page.on('pageerror', error => loggedErrors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !IGNORED_MESSAGES.some(prefix => message.text().startsWith(prefix))
    ) {
      loggedErrors.push(message.text());
    }
  });
  if (session) {
    await storeSession(page, session);
  }
  await page.goto(previewUrl);

  const t = i18n.getFixedT(language);
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = name => getByRole('button', name);
  const getField = label => getByRole('textbox', label);
  /** A card or row, by any part of its text. */
  const getRow = text => page.getByRole('button', { name: text });
  const tapButton = name => getButton(name).click();

  async function fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await getField(label).fill(value);
    }
  }

  return {
    context,
    page,
    t,
    loggedErrors,
    getButton,
    getField,
    getRow,
    tapButton,
    fillFields,
    getHeading: name => getByRole('heading', name),
    getBlock: title => getByRole('group', title),
    getSwitch: name => getByRole('switch', name),
    getTab: name => page.getByRole('tab', { name }),
    getNotification: title =>
      page.getByRole('alert').filter({ hasText: title }),
    /** Leaves out the screens beneath a sheet and in other tabs. */
    getText: text =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *):visible')),
    tapRow: text => getRow(text).click(),
    tapChip: name => getByRole('radio', name).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    searchGear: query => page.getByRole('search').fill(query),

    async signIn(mailbox, email) {
      await fillFields({ [t('auth.email')]: email });
      await tapButton(t('auth.signInWithEmail'));
      await getField(t('auth.code')).waitFor();
      await fillFields({ [t('auth.code')]: readSignInCode(mailbox, email) });
      await tapButton(t('auth.signIn'));
    },

    async pickOption(label, option) {
      await getRow(label).click();
      await page.getByRole('combobox').selectOption({ label: option });
      await tapButton(t('common.done'));
    },

    /** Takes the year, the month's name and the day, as the calendar shows them. */
    async pickDate(label, year, month, day) {
      await getRow(label).click();
      await page.getByTestId('btn-year').click();
      await tapButton(year);
      await page.getByTestId('btn-month').click();
      await tapButton(month);
      await tapButton(day);
    },

    /** Taps `sourceName`, and answers its picker with paths or `{ name, mimeType, buffer }` files. */
    async pickFiles(sourceName, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getRow(sourceName).click(),
      ]);
      await chooser.setFiles(files);
    },

    scanPicture: buffer =>
      page
        .getByLabel('Picture to scan')
        .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer }),

    /** Taps `name`, and resolves to the `fileCount` files that reach the share sheet. */
    async shareFiles(name, fileCount = 1) {
      const downloads = [];
      await Promise.all([
        page.waitForEvent(
          'download',
          download => downloads.push(download) === fileCount,
        ),
        getRow(name).click(),
      ]);
      return Promise.all(
        downloads.map(async download => ({
          name: download.suggestedFilename(),
          buffer: await readFile(await download.path()),
        })),
      );
    },

    async goOffline() {
      // On a phone the app's code and PDF printer are local, so they stay reachable.
      await context.route(
        url => url.protocol === 'http:' && !url.pathname.startsWith('/api/'),
        async route => route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
    },
    /** The next matching request reaches the server, but its response never arrives. */
    async loseNextResponse(method, urlPattern) {
      let isLost = false;
      await page.route(urlPattern, async route => {
        if (isLost || route.request().method() !== method) {
          return route.fallback();
        }
        isLost = true;
        await route.fetch();
        return route.abort();
      });
    },
    goOnline: () => context.setOffline(false),
    restartApp: () => page.reload(),
  };
}
