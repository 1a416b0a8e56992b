import type { CalendarDate } from '@kitwarden/contract/dates';
import type { Currency, Money } from '@kitwarden/contract/money';
import type { Language } from '@kitwarden/contract/users';
import { memoize } from 'es-toolkit';

const NO_BREAK_SPACE = '\u00a0';
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const CONVENTIONS = {
  en: { locale: 'en-GB', groupSeparator: ',', decimalMark: '.' },
  hu: { locale: 'hu-HU', groupSeparator: NO_BREAK_SPACE, decimalMark: ',' },
};
const ENGLISH_PREFIXES: Partial<Record<Currency, string>> = {
  EUR: '€',
  GBP: '£',
  USD: 'US$',
};
const HUNGARIAN_SUFFIXES: Partial<Record<Currency, string>> = {
  HUF: 'Ft',
  EUR: '€',
};

export interface Formatters {
  /** The same day in every time zone. */
  formatDate(date: CalendarDate): string;
  /** This and the next two show an instant in the device's time zone. */
  formatTimestampDate(timestamp: string): string;
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  formatDecimal(decimal: string): string;
  formatMoney(money: Money): string;
  /** Null when there is no amount. */
  formatPrice(amount: string | null, currency: Currency | null): string | null;
  /** Text for an input field, which `parseAmount` reads back unchanged. */
  formatAmountInput(amount: string): string;
  formatFileSize(sizeBytes: number): string;
}

function createFormatters(language: Language): Formatters {
  const { locale, groupSeparator, decimalMark } = CONVENTIONS[language];
  const dateOptions = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  } as const;
  const utcDateFormat = new Intl.DateTimeFormat(locale, {
    ...dateOptions,
    timeZone: 'UTC',
  });
  const localDateFormat = new Intl.DateTimeFormat(locale, dateOptions);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: '2-digit',
    minute: '2-digit',
  });

  const formatTimestampDate = (timestamp: string): string =>
    localDateFormat.format(new Date(timestamp));
  const formatTime = (timestamp: string): string =>
    timeFormat.format(new Date(timestamp));

  // On Hermes, Intl.NumberFormat would round the decimal string to a binary float.
  function formatDecimal(decimal: string): string {
    const [integer = '', fraction = '00'] = decimal.split('.');
    const grouped = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return fraction === '00' ? grouped : grouped + decimalMark + fraction;
  }

  function formatMoney({ amount, currency }: Money): string {
    return language === 'hu'
      ? formatDecimal(amount) +
          NO_BREAK_SPACE +
          (HUNGARIAN_SUFFIXES[currency] ?? currency)
      : (ENGLISH_PREFIXES[currency] ?? currency + NO_BREAK_SPACE) +
          formatDecimal(amount);
  }

  return {
    formatDate: date => utcDateFormat.format(new Date(`${date}T00:00:00Z`)),
    formatTimestampDate,
    formatTime,
    formatDateTime: timestamp =>
      `${formatTimestampDate(timestamp)} ${formatTime(timestamp)}`,
    formatDecimal,
    formatMoney,
    formatPrice: (amount, currency) =>
      amount && currency ? formatMoney({ amount, currency }) : null,
    // Three decimals would read as a thousands group, so they get a fourth.
    formatAmountInput: amount =>
      amount
        .replace(/\.00$/, '')
        .replace(/\.\d{3}$/, '$&0')
        .replace('.', decimalMark),
    // Rounded up, so that a file just over the limit never looks equal to it.
    formatFileSize(sizeBytes) {
      return sizeBytes < MEGABYTE
        ? `${Math.ceil(sizeBytes / KILOBYTE)}${NO_BREAK_SPACE}KB`
        : `${formatDecimal(String(Math.ceil((sizeBytes * 10) / MEGABYTE) / 10))}${NO_BREAK_SPACE}MB`;
    },
  };
}

export const getFormatters: (language: Language) => Formatters =
  memoize(createFormatters);
