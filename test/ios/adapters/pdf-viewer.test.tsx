import { fireEvent, render, screen } from '@testing-library/react-native';
import { getFileUri } from '../../../native/file-system';
import { PdfViewer } from '../../../native/pdf-viewer';
import { writeStoredFile } from '../native-modules/blob-util';

const PDF_PATH = 'user/invoice.pdf';
const onError = jest.fn();

function renderNativeView() {
  render(
    <PdfViewer
      uri={getFileUri(PDF_PATH)}
      accessibilityLabel="Invoice"
      onError={onError}
    />,
  );
  return screen.root.find(node => String(node.type) === 'RNPDFPdfView');
}

test('passes the decoded absolute path to the native view', () => {
  const absolutePath = writeStoredFile(PDF_PATH, '%PDF-');

  expect(renderNativeView().props.path).toBe(absolutePath);
});

test('reports a file that PDFKit cannot open', () => {
  fireEvent(renderNativeView(), 'change', {
    nativeEvent: { message: 'error|Load pdf failed.' },
  });

  expect(onError).toHaveBeenCalledTimes(1);
});
