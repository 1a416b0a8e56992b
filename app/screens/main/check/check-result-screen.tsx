import type { PublicFlag } from '@kitwarden/contract/flags';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PublicFlagActions } from '../../../components/check/public-flag-actions';
import { PublicFlagBlock } from '../../../components/check/public-flag-block';
import { VerdictCard } from '../../../components/check/verdict-card';
import { AppText } from '../../../components/common/app-text';
import { PillButton } from '../../../components/common/pill-button';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { joinDetails } from '../../../gear/item-text';
import { useFormatters } from '../../../hooks/use-formatters';
import type { ScreenProps } from '../../../types/navigation';

export function CheckResultScreen({
  navigation,
  route,
}: ScreenProps<'CheckResult'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { serial, result, checkedAt } = route.params;
  const flagTypes = uniq(result.matches.map(flag => flag.type));

  function renderFlag(flag: PublicFlag): ReactElement {
    return (
      <PublicFlagBlock
        key={`${flag.flagId} ${flag.serialNorm}`}
        flag={flag}
        isSimilar={flag.serialNorm !== serial}
      >
        <PublicFlagActions flag={flag} />
      </PublicFlagBlock>
    );
  }

  return (
    <Screen header={<StackHeader title={t('check.resultTitle')} />}>
      <ScrollColumn>
        <AppText variant="caption" color="secondaryText" centered>
          {t('check.checkedAt', { time: formatDateTime(checkedAt) })}
        </AppText>
        {result.flagged && (
          <VerdictCard
            verdict="flagged"
            serial={serial}
            subtitle={joinDetails(
              ...flagTypes.map(type => t(`flag.reportedAs.${type}`)),
            )}
          />
        )}
        {result.matches.map(renderFlag)}
        {result.similar.length > 0 && <VerdictCard verdict="similar" />}
        {result.similar.map(renderFlag)}
        {!result.flagged && (
          <VerdictCard verdict="notFlagged" serial={serial} />
        )}
        <PillButton
          label={t('check.checkAnother')}
          variant="outlined"
          onPress={() =>
            navigation.reset({ routes: [{ name: 'SerialCheck' }] })
          }
        />
      </ScrollColumn>
    </Screen>
  );
}
