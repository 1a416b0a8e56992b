import type { Item } from '@kitwarden/contract/items';
import type { ServiceEntry } from '@kitwarden/contract/services';
import { getEditError } from '@kitwarden/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { openSheet } from '../../store/sheet-store';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { ExpandableRows } from '../common/expandable-rows';
import { ServiceSheet } from './service-sheet';

export function ServicesBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const isEditable = getEditError(item) === null;

  function renderService(service: ServiceEntry): ReactElement {
    const documentTitles = item.documents
      .filter(({ id }) => service.documentIds.includes(id))
      .map(({ title }) => title);
    return (
      <AccentRow
        key={service.id}
        icon="screwdriver-wrench"
        label={joinDetails(formatDate(service.date), service.provider)}
        value={service.description}
        detail={joinDetails(
          formatPrice(service.cost, service.currency),
          ...documentTitles,
        )}
        onPress={
          isEditable
            ? () => openSheet(<ServiceSheet item={item} service={service} />)
            : undefined
        }
      />
    );
  }

  return (
    <Block
      title={t('services.title')}
      action={
        isEditable && {
          label: t('common.add'),

          onPress: () => openSheet(<ServiceSheet item={item} />),
        }
      }
      note={item.services.length === 0 && t('services.none')}
    >
      <ExpandableRows entries={item.services} renderEntry={renderService} />
    </Block>
  );
}
