import { serialSchema } from '@kitwarden/contract/serials';

// Nikon writes "No= 00002539". Olympus pads "K79K13272" to twelve characters.
const LABEL_OR_PADDING = /^No= ?|^000(?=[A-Z]\w{8}$)/;
const PRINTABLE_SERIAL = /^(?=.*\d)[A-Za-z\d ./-]+$/;
const UNSET_VALUE =
  /^(?:(.)\1*|0?1234567(?:8|89|890)?|65535|4294967295|2147483647)$/;
// Labels are printed in capitals. Lower-case or very long hexadecimal is a chip's id.
const INTERNAL_NUMBER = /^(?:(?=.*[a-f])[\da-f]{8,}|[\dA-F]{24,})$/;

/** The first of `values` that can be the serial printed on the gear, normalised. */
export function findPrintedSerial(values: string[]): string | null {
  const [serial] = values
    .map(value => value.replace(LABEL_OR_PADDING, ''))
    .filter(
      value =>
        PRINTABLE_SERIAL.test(value) &&
        !UNSET_VALUE.test(value) &&
        !INTERNAL_NUMBER.test(value),
    )
    .flatMap(value => serialSchema.safeParse(value).data ?? []);
  return serial ?? null;
}
