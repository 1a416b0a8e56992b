import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type ScannedObject,
  type ScannedObjectType,
  isScannedCode,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { CodeScannerProps, ScannedCode } from '../app/device/camera';

// iOS reports UPC-A as EAN-13.
const PRODUCT_CODE_TYPES: ScannedObjectType[] = ['ean-8', 'ean-13', 'upc-e'];

// A constant, because useObjectOutput rebuilds its output for each new array.
const CODE_TYPES: ScannedObjectType[] = [
  'qr',
  'data-matrix',
  'code-39',
  'code-93',
  'code-128',
  ...PRODUCT_CODE_TYPES,
];

/** A box's label shows its serial next to its product code. The serial wins. */
function selectCode(objects: ScannedObject[]): ScannedCode | undefined {
  const codes = objects
    .filter(isScannedCode)
    .flatMap(({ type, value }) =>
      value
        ? [{ text: value, isProductCode: PRODUCT_CODE_TYPES.includes(type) }]
        : [],
    );
  return codes.find(code => !code.isProductCode) ?? codes[0];
}

export function CodeScanner({
  onScan,
  onError,
}: CodeScannerProps): ReactElement {
  // The camera reports a code in every frame that shows it.
  const hasScanned = useRef(false);
  const output = useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned(objects) {
      const code = selectCode(objects);
      if (code && !hasScanned.current) {
        hasScanned.current = true;
        onScan(code);
      }
    },
  });

  return (
    <Camera
      device="back"
      isActive
      outputs={[output]}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
