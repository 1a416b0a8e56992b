import { CATEGORIES } from '@kitwarden/contract/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/app-text';
import { Callout } from '../../../components/common/callout';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { DateField } from '../../../components/forms/date-field';
import { ManufacturerField } from '../../../components/forms/manufacturer-field';
import { MoneyField } from '../../../components/forms/money-field';
import { PickerField } from '../../../components/forms/picker-field';
import { SubmitButton } from '../../../components/forms/submit-button';
import { TextField } from '../../../components/forms/text-field';
import { DuplicateWarning } from '../../../components/item-editor/duplicate-warning';
import { PhotosField } from '../../../components/item-editor/photos-field';
import { SerialsField } from '../../../components/item-editor/serials-field';
import { useItemEditor } from '../../../components/item-editor/use-item-editor';
import { WarrantyFields } from '../../../components/item-editor/warranty-fields';
import { useIsShortWindow } from '../../../hooks/use-layout';
import type { ScreenProps } from '../../../types/navigation';

function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="button" style={styles.sectionHeading}>
      {title}
    </AppText>
  );
}

export function ItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation();
  const { form, itemId } = useItemEditor({ navigation, route });
  const { control } = form;
  const { draft } = route.params;
  const isShortWindow = useIsShortWindow();
  const saveButton = <SubmitButton form={form} label={t('common.save')} />;

  return (
    <Screen
      header={
        <StackHeader
          title={
            route.params.itemId ? t('editor.editTitle') : t('editor.newTitle')
          }
        />
      }
      footer={!isShortWindow && saveButton}
    >
      <ScrollColumn>
        {draft?.isFromPhoto && (
          <Callout
            tone="info"
            message={
              draft.fields.serials?.length
                ? t('photoReading.verifySerial')
                : t('photoReading.noSerial')
            }
          />
        )}
        <PhotosField control={control} />
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('editor.namePlaceholder')}
        />
        <PickerField
          control={control}
          name="category"
          label={t('fields.category')}
          options={CATEGORIES}
          getOptionLabel={category => t(`categories.${category}`)}
        />
        <ManufacturerField
          control={control}
          name="manufacturer"
          label={t('fields.manufacturer')}
        />
        <TextField
          control={control}
          name="model"
          label={t('fields.model')}
          autoCorrect={false}
        />
        <SerialsField form={form} />
        <DuplicateWarning control={control} itemId={itemId} />

        <SectionHeading title={t('item.purchase')} />
        <DateField
          control={control}
          name="purchaseDate"
          label={t('fields.purchaseDate')}
          isOptional
        />
        <MoneyField control={control} name="price" label={t('fields.price')} />
        <TextField control={control} name="seller" label={t('fields.seller')} />

        <SectionHeading title={t('warranty.title')} />
        <WarrantyFields control={control} />

        <SectionHeading title={t('item.more')} />
        <TextField
          control={control}
          name="notes"
          label={t('fields.notes')}
          multiline
        />
        {isShortWindow && saveButton}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeading: { paddingTop: 8 },
});
