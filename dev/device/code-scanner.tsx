import {
  type ChangeEvent,
  type CSSProperties,
  type ReactElement,
  useRef,
  useState,
} from 'react';
import type { CodeScannerProps, ScannedCode } from '../../app/device/camera';
import { readCodeFromPicture, readCodeFromVideo } from './code-reader';
import { useCameraFrames } from './use-camera-frames';

export function CodeScanner({
  onScan,
  onError,
}: CodeScannerProps): ReactElement {
  const hasScanned = useRef(false);
  const [isPictureUnreadable, setIsPictureUnreadable] = useState(false);
  const videoRef = useCameraFrames(video =>
    readCodeFromVideo(video).then(reportFirstCode, onError),
  );

  function reportFirstCode(code: ScannedCode | null): void {
    if (code && !hasScanned.current) {
      hasScanned.current = true;
      onScan(code);
    }
  }

  async function scanPicture(
    event: ChangeEvent<HTMLInputElement>,
  ): Promise<void> {
    const picture = event.target.files?.[0];
    if (picture) {
      const code = await readCodeFromPicture(picture).catch(() => null);
      setIsPictureUnreadable(code === null);
      reportFirstCode(code);
    }
  }

  return (
    <div style={styles.scanner}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        style={styles.video}
      />
      <div style={styles.controls}>
        <input
          type="file"
          accept="image/*"
          aria-label="Picture to scan"
          onChange={scanPicture}
        />
        {isPictureUnreadable && (
          <div role="status">No code found in this picture.</div>
        )}
      </div>
    </div>
  );
}

const styles = {
  scanner: { position: 'absolute', inset: 0, background: 'black' },
  video: { width: '100%', height: '100%', objectFit: 'cover' },
  controls: {
    position: 'absolute',
    inset: 'auto 0 0',
    padding: 12,
    background: 'black',
    color: 'white',
    font: '14px system-ui',
  },
} satisfies Record<string, CSSProperties>;
