import { itemFieldsSchema } from '@kitwarden/contract/item-fields';
import { serialQuerySchema } from '@kitwarden/contract/serials';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useApi } from '../../../api/api-context';
import { checkSerial } from '../../../api/check-serial';
import { choosePhotoSerial } from '../../../components/check/choose-photo-serial';
import { ActionRow } from '../../../components/common/action-row';
import { AppText } from '../../../components/common/app-text';
import { Block } from '../../../components/common/block';
import { Callout } from '../../../components/common/callout';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { TabHeader } from '../../../components/common/tab-header';
import { usePhotoReader } from '../../../components/files/use-photo-reader';
import { ManufacturerField } from '../../../components/forms/manufacturer-field';
import { SerialField } from '../../../components/forms/serial-field';
import { SubmitButton } from '../../../components/forms/submit-button';
import { useValidatedForm } from '../../../hooks/use-validated-form';
import type { ScreenProps } from '../../../types/navigation';

const checkFormSchema = z.object({
  serial: serialQuerySchema,
  manufacturer: itemFieldsSchema.shape.manufacturer,
});

export function SerialCheckScreen({
  navigation,
}: ScreenProps<'SerialCheck'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const readPhoto = usePhotoReader();
  const [photoNote, setPhotoNote] = useState<string | null>(null);

  const form = useValidatedForm(
    checkFormSchema,
    { serial: '', manufacturer: '' },
    async ({ serial, manufacturer }) => {
      const result = await checkSerial(api, serial, manufacturer);
      Keyboard.dismiss();
      setPhotoNote(null);
      navigation.navigate('CheckResult', {
        serial,
        result,
        checkedAt: new Date().toISOString(),
      });
    },
  );

  async function fillFromPhoto(): Promise<void> {
    const reading = await readPhoto();
    const gear = reading && (await choosePhotoSerial(reading));
    if (gear) {
      const [serial = ''] = gear.serials ?? [];
      form.reset({ serial, manufacturer: gear.manufacturer });
      setPhotoNote(
        compact([
          gear.name,
          serial ? t('photoReading.verifySerial') : t('photoReading.noSerial'),
        ]).join('\n'),
      );
    }
  }

  return (
    <Screen header={<TabHeader />}>
      <ScrollColumn>
        <AppText role="heading" variant="title">
          {t('check.title')}
        </AppText>
        <AppText color="secondaryText">{t('check.explanation')}</AppText>
        {photoNote !== null && <Callout tone="info" message={photoNote} />}
        <SerialField
          control={form.control}
          name="serial"
          label={t('fields.serials')}
          returnKeyType="search"
          onSubmitEditing={form.submit}
        />
        <ManufacturerField
          control={form.control}
          name="manufacturer"
          label={t('fields.manufacturer')}
          placeholder={t('common.optional')}
          returnKeyType="search"
          onSubmitEditing={form.submit}
        />
        <SubmitButton
          form={form}
          icon="magnifying-glass"
          label={t('check.submit')}
        />
        <Block title={t('check.buyingUsed')}>
          <ActionRow
            icon="image"
            label={t('photoReading.title')}
            description={t('photoReading.checkHint')}
            onPress={fillFromPhoto}
          />
          <ActionRow
            icon="qrcode"
            label={t('transfer.receive')}
            description={t('transfer.receiveHint')}
            onPress={() => navigation.navigate('TransferAccept')}
          />
        </Block>
      </ScrollColumn>
    </Screen>
  );
}
