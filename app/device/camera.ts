import type { ComponentType } from 'react';

export interface ScannedCode {
  text: string;
  /** An EAN or UPC, which identifies a product and not a single unit. */
  isProductCode: boolean;
}

export interface CodeScannerProps {
  /** Called once for each mount. Remount the scanner to scan again. */
  onScan: (code: ScannedCode) => void;
  /** The device has no usable camera, or the capture session failed. */
  onError: () => void;
}

export interface Camera {
  /** Asks on first use, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;

  /** A viewfinder for QR codes and barcodes that fills its parent. */
  CodeScanner: ComponentType<CodeScannerProps>;
}
