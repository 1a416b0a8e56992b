import { type Formatters, getFormatters } from '../i18n/formatters';
import { usePreference } from '../store/app-context';

export function useFormatters(): Formatters {
  const [language] = usePreference('language');
  return getFormatters(language);
}
