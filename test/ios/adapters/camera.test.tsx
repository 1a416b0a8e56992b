import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  type ScannedObject,
  VisionCamera,
  useObjectOutput,
} from 'react-native-vision-camera';
import { camera } from '../../../native/camera';

// The library is a facade over Nitro objects, so it is mocked as a whole.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: jest.fn() },
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));

const SERIAL_BARCODE = { type: 'code-128', value: '032021001234' };
const PRODUCT_BARCODE = { type: 'ean-13', value: '4006381333931' };
const onScan = jest.fn();
const onError = jest.fn();

function scanFrame(objects: { type: string; value?: string }[]) {
  const [options] = jest.mocked(useObjectOutput).mock.lastCall!;
  options.onObjectsScanned!(objects as ScannedObject[]);
}

test.each([true, false])(
  'requestPermission resolves to %s',
  async isGranted => {
    jest
      .mocked(VisionCamera.requestCameraPermission)
      .mockResolvedValue(isGranted);

    expect(await camera.requestPermission()).toBe(isGranted);
  },
);

describe('CodeScanner', () => {
  beforeEach(() => {
    render(<camera.CodeScanner onScan={onScan} onError={onError} />);
  });

  test('reports a code once although every frame repeats it', () => {
    scanFrame([{ type: 'qr', value: 'ABCD2345' }]);
    scanFrame([{ type: 'qr', value: 'ABCD2345' }]);

    expect(onScan.mock.calls).toEqual([
      [{ text: 'ABCD2345', isProductCode: false }],
    ]);
  });

  test('marks an EAN as a product code', () => {
    scanFrame([PRODUCT_BARCODE]);

    expect(onScan).toHaveBeenCalledWith({
      text: PRODUCT_BARCODE.value,
      isProductCode: true,
    });
  });

  test('prefers a serial to a product code in the same frame', () => {
    scanFrame([PRODUCT_BARCODE, SERIAL_BARCODE]);

    expect(onScan).toHaveBeenCalledWith({
      text: SERIAL_BARCODE.value,
      isProductCode: false,
    });
  });

  test('ignores a code without a text value', () => {
    scanFrame([{ type: 'qr', value: undefined }]);

    expect(onScan).not.toHaveBeenCalled();
  });

  test('passes the same types array on every render', () => {
    screen.rerender(
      <camera.CodeScanner onScan={jest.fn()} onError={onError} />,
    );

    const [firstCall, secondCall] = jest.mocked(useObjectOutput).mock.calls;
    expect(secondCall![0].types).toBe(firstCall![0].types);
  });

  test('reports a failed capture session', () => {
    fireEvent(screen.root, 'error', new Error('No camera is available.'));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
