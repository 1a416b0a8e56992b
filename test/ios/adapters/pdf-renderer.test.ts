import { randomUUID } from 'node:crypto';
import { renderPdf } from '../../../native/pdf-renderer';
import {
  readStoredFile,
  writeSystemTempFile,
} from '../native-modules/blob-util';
import { createNativeError, htmlToPdfModule } from '../native-modules/mocks';

const { convert } = htmlToPdfModule;
const RENDER_TIMEOUT_MS = 60_000;

function mockFailedPageLoad() {
  convert.mockReturnValueOnce(new Promise(() => {}));
}

beforeEach(() => {
  jest.useFakeTimers();
  convert.mockImplementation(async ({ html }) => ({
    filePath: writeSystemTempFile(`${randomUUID()}.pdf`, `%PDF-${html}`),
    numberOfPages: '1',
    base64: '',
  }));
});

afterEach(() => jest.useRealTimers());

test('requests white A4 pages with a margin', async () => {
  await renderPdf('list');

  expect(convert).toHaveBeenCalledWith({
    html: 'list',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#ffffff',
  });
});

test('moves the PDF into the temp directory', async () => {
  const path = await renderPdf('list');

  expect(path).toMatch(/^temp\/[\w-]+\.pdf$/);
  expect(readStoredFile(path)).toBe('%PDF-list');
});

test('rejects when printing fails', async () => {
  const error = createNativeError('EUNSPECIFIED', 'Printing failed.');
  convert.mockRejectedValueOnce(error);

  await expect(renderPdf('list')).rejects.toBe(error);
});

test('times out when the page fails to load', async () => {
  mockFailedPageLoad();
  const results = Promise.allSettled([renderPdf('list')]);

  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);

  expect(await results).toMatchObject([{ status: 'rejected' }]);
});

test('starts a second render only after the first has settled', async () => {
  mockFailedPageLoad();
  const results = Promise.allSettled([renderPdf('first'), renderPdf('second')]);

  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
  expect(convert).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});
