import { PDF_MIME } from '@kitwarden/contract/files';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
} from 'react';
import type { PdfViewerProps } from '../../app/device/pdf-service';

const PDF_SIGNATURE = '%PDF-';

async function hasPdfSignature(uri: string): Promise<boolean> {
  try {
    const blob = await (await fetch(uri)).blob();
    return (await blob.slice(0, PDF_SIGNATURE.length).text()) === PDF_SIGNATURE;
  } catch {
    return false;
  }
}

export function PdfViewer({
  uri,
  accessibilityLabel,
  onError,
}: PdfViewerProps): ReactElement {
  const reportError = useEffectEvent(onError);

  // The browser's viewer fires no event for a file that it cannot open.
  useEffect(() => {
    let isCurrent = true;
    hasPdfSignature(uri).then(isPdf => {
      if (isCurrent && !isPdf) {
        reportError();
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  // Not an iframe, which downloads the file in a browser that has no PDF viewer.
  return (
    <object
      type={PDF_MIME}
      data={`${uri}#toolbar=0&view=FitH`}
      title={accessibilityLabel}
      style={viewerStyle}
    />
  );
}

const viewerStyle: CSSProperties = { flex: 1, width: '100%' };
