import {
  normalizeSerial,
  removeBoxLabelFormat,
  serialSchema,
} from '@kitwarden/contract/serials';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScannedCode } from '../../device/camera';
import { RoundButton } from '../common/round-button';
import { useCamera } from '../sheets/use-camera';
import { TextField, type TextFieldProps } from './text-field';

const WEB_ADDRESS = /^(?:\w+:\/\/|www\.)/i;

/** A serial can be typed, or scanned from a barcode. */
export function SerialField<Values extends FieldValues, Output>({
  hint,
  trailing,
  ...fieldProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { scanCode } = useCamera();
  const { field } = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });

  const [scannedSerial, setScannedSerial] = useState<string | null>(null);

  function describeRejection({
    text,
    isProductCode,
  }: ScannedCode): string | null {
    if (isProductCode) {
      return t('scanner.productCode');
    }
    return WEB_ADDRESS.test(text) || !serialSchema.safeParse(text).success
      ? t('scanner.notASerial')
      : null;
  }

  async function scanSerial(): Promise<void> {
    const text = await scanCode({
      title: t('scanner.scanBarcode'),
      hint: t('scanner.barcodeHint'),
      describeRejection,
    });
    if (text !== null) {
      const serial = removeBoxLabelFormat(normalizeSerial(text));
      field.onChange(serial);
      setScannedSerial(serial);
    }
  }

  return (
    <TextField
      {...fieldProps}
      isCode
      hint={field.value === scannedSerial ? t('scanner.verifySerial') : hint}
      trailing={
        <>
          <RoundButton
            icon="barcode"
            label={t('scanner.scanBarcode')}
            onPress={scanSerial}
          />
          {trailing}
        </>
      }
    />
  );
}
