import type { CalendarDate } from '@kitwarden/contract/dates';
import type { Language } from '@kitwarden/contract/users';
import type { TFunction } from 'i18next';
import { type Formatters, getFormatters } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';

/** The language of a PDF, which can differ from the app's. */
export interface PdfLocale extends Formatters {
  language: Language;
  t: TFunction;
  today: CalendarDate;
}

export function createPdfLocale(
  language: Language,
  today: CalendarDate,
): PdfLocale {
  return {
    ...getFormatters(language),
    language,
    t: i18n.getFixedT(language),
    today,
  };
}
