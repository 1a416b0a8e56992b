import { CURRENCIES } from '@kitwarden/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../store/app-context';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { SwitchRow } from '../common/switch-row';
import { pickOption } from '../sheets/picker-sheet';
import type { ImportSettingsProps } from './import-settings';

/** Each option is shown only while the count of rows that it affects is above zero. */
const SWITCHES = [
  { option: 'assignOwnNumbers', countName: 'withoutSerial', icon: 'tag' },
  { option: 'includeRegistered', countName: 'registered', icon: 'clone' },
  { option: 'skipInvalidRows', countName: 'invalid', icon: 'forward' },
] as const;

export function ImportOptionsBlock({
  preview: { counts },
  options,
  onChange,
}: ImportSettingsProps): ReactElement | null {
  const { t } = useTranslation();
  const [defaultCurrency] = usePreference('currency');
  const switches = SWITCHES.filter(({ countName }) => counts[countName] > 0);
  if (switches.length === 0 && counts.withoutCurrency === 0) {
    return null;
  }

  async function pickCurrency(): Promise<void> {
    const currency = await pickOption({
      label: t('fields.currency'),
      options: CURRENCIES,
      getOptionLabel: String,
      value: options.defaultCurrency ?? defaultCurrency,
    });
    if (currency) {
      onChange({ defaultCurrency: currency });
    }
  }

  return (
    <Block title={t('common.options')}>
      {counts.withoutCurrency > 0 && (
        <AccentRow
          icon="chevron-down"
          color={options.defaultCurrency ? 'accent' : 'warning'}
          label={t('imports.defaultCurrency')}
          value={options.defaultCurrency ?? t('errors.currencyRequired')}
          onPress={pickCurrency}
        />
      )}
      {switches.map(({ option, countName, icon }) => (
        <SwitchRow
          key={option}
          icon={icon}
          label={t(`imports.${option}`)}
          description={t('imports.rowCount', { count: counts[countName] })}
          value={options[option] ?? false}
          onChange={value => onChange({ [option]: value })}
        />
      ))}
    </Block>
  );
}
