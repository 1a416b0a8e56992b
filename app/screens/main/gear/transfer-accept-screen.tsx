import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IncomingTransfer } from '../../../api/incoming-transfer';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { TransferCodeForm } from '../../../components/transfer/transfer-code-form';
import { TransferSummary } from '../../../components/transfer/transfer-summary';

export function TransferAcceptScreen(): ReactElement {
  const { t } = useTranslation();
  const [transfer, setTransfer] = useState<IncomingTransfer | null>(null);
  return (
    <Screen header={<StackHeader title={t('transfer.receive')} />}>
      <ScrollColumn>
        {transfer ? (
          <TransferSummary transfer={transfer} />
        ) : (
          <TransferCodeForm onLoaded={setTransfer} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
