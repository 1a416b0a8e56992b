import {
  ITEM_DEFAULTS,
  itemFieldNameSchema,
  type ItemFields,
} from '@kitwarden/contract/item-fields';
import { usePreventRemove } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import {
  useValidatedForm,
  type ValidatedForm,
} from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { usePreference } from '../../store/app-context';
import type { ScreenProps } from '../../types/navigation';
import { confirmAction, confirmDiscard } from '../sheets/confirm-sheet';
import {
  type ItemFormInput,
  type ItemFormOutput,
  itemFormSchema,
  toItemChanges,
  toItemFormInput,
} from './item-form';

const BLANK_ITEM: ItemFields = {
  ...ITEM_DEFAULTS,
  name: '',
  category: 'camera',
  serials: [],
};

interface ItemEditor {
  itemId: string;
  form: ValidatedForm<ItemFormInput, ItemFormOutput>;
}

export function useItemEditor({
  navigation,
  route: { params },
}: ScreenProps<'ItemEditor'>): ItemEditor {
  const { t } = useTranslation();
  const { gearStore, saveChanges } = useAccount();
  const { openGearList, openItem } = useTabNavigation();
  const [defaultCurrency, setDefaultCurrency] = usePreference('currency');
  const [sortOrder] = usePreference('sortOrder');
  const [itemId] = useState(() => params.itemId ?? generateId());
  const [original] = useState(() => gearStore.getState().items.get(itemId));
  const initialFields = original
    ? pick(original, itemFieldNameSchema.options)
    : { ...BLANK_ITEM, ...params.draft?.fields };

  function offerLens(lensFields: Partial<ItemFields>): Promise<boolean> {
    return confirmAction({
      title: t('photoReading.lensTitle'),
      message: t('photoReading.lensMessage', {
        name: lensFields.name || t('categories.lens'),
      }),
      confirmLabel: t('photoReading.addLens'),
      cancelLabel: t('photoReading.skipLens'),
    });
  }

  async function leaveEditor(): Promise<void> {
    const lensFields = params.draft?.lensFields;
    if (original) {
      navigation.goBack();
    } else if (lensFields && (await offerLens(lensFields))) {
      navigation.replace('ItemEditor', {
        draft: { fields: lensFields, isFromPhoto: true },
      });
    } else if (sortOrder === 'newest') {
      openGearList();
    } else {
      // In any other order the new item could be far down the list.
      openItem(itemId);
    }
  }

  async function saveItem(values: ItemFormOutput): Promise<void> {
    // The screen stays tappable while it slides out.
    if (isSavedRef.current) {
      return;
    }
    await saveChanges(
      toItemChanges(itemId, original, values),
      values.attachments,
    );
    isSavedRef.current = true;
    if (!original && values.price) {
      setDefaultCurrency(values.price.currency);
    }
    await leaveEditor();
  }

  const form = useValidatedForm(
    itemFormSchema,
    toItemFormInput(initialFields, original?.photoKeys ?? [], defaultCurrency),
    saveItem,
  );
  const isSavedRef = useRef(false);
  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return { itemId, form };
}
