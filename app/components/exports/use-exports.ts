import { PDF_MIME } from '@kitwarden/contract/files';
import type { Item } from '@kitwarden/contract/items';
import type { Route, RouteInput } from '@kitwarden/contract/route';
import { exportRoutes } from '@kitwarden/contract/routes/exports';
import type { Language } from '@kitwarden/contract/users';
import { useTranslation } from 'react-i18next';
import { type LocalFile, TEMP_DIRECTORY } from '../../device/file-storage';
import { getLanguage } from '../../i18n/i18n';
import { createAssetLoader, type AssetLoader } from '../../pdf/asset-loader';
import { createPdfLocale } from '../../pdf/pdf-locale';
import { renderProofPack } from '../../pdf/proof-pack';
import { renderSummary } from '../../pdf/summary';
import { useAccount } from '../../store/account-context';
import { useDevice } from '../../store/app-context';
import { showToast } from '../../store/toasts';
import { useToday } from '../../store/today-store';
import { runWithProgress, type TaskControls } from '../sheets/progress-sheet';

/** Each prepares its files behind a progress bar, then opens the share sheet. */
interface Exports {
  exportSummary(items: Item[]): Promise<void>;
  exportProofPack(items: Item[], language: Language): Promise<void>;
  exportSpreadsheet(): Promise<void>;
  exportArchive(): Promise<void>;
}

export function useExports(): Exports {
  const { t } = useTranslation();
  const { files, pdf, shareSheet } = useDevice();
  const { api, fileCache, syncEngine } = useAccount();
  const today = useToday();

  async function shareResult(
    title: string,
    prepareFiles: (controls: TaskControls) => Promise<LocalFile[]>,
  ): Promise<void> {
    const preparedFiles = await runWithProgress(title, prepareFiles);
    if (preparedFiles) {
      await shareSheet.shareFiles(preparedFiles);
    }
  }

  function shareLocalExport(
    title: string,
    prepareFiles: (loader: AssetLoader) => Promise<LocalFile[]>,
  ): Promise<void> {
    return shareResult(title, async controls => {
      const loader = createAssetLoader({ files, fileCache, ...controls });
      const preparedFiles = await prepareFiles(loader);
      const count = loader.countMissingFiles();
      if (count > 0) {
        showToast(t('exporting.missingFiles', { count }), 'error');
      }
      return preparedFiles;
    });
  }

  function shareServerExport<R extends Route & { responseMime: string }>(
    title: string,
    route: R,
    input: RouteInput<R>,
    extension: string,
  ): Promise<void> {
    const name = `Kitwarden ${today}.${extension}`;
    const path = `${TEMP_DIRECTORY}/export.${extension}`;
    return shareResult(title, async ({ signal, reportProgress }) => {
      const onProgress = (
        receivedBytes: number,
        totalBytes: number | null,
      ): void => reportProgress(totalBytes ? receivedBytes / totalBytes : null);
      await syncEngine.sendOutbox();
      await api.downloadFile(route, input, { path, signal, onProgress });
      return [{ path, name, mime: route.responseMime }];
    });
  }

  async function printPdf(title: string, html: string): Promise<LocalFile> {
    return {
      path: await pdf.renderPdf(html),
      name: `${title} ${today}.pdf`,
      mime: PDF_MIME,
    };
  }

  return {
    exportSummary(items) {
      const locale = createPdfLocale(getLanguage(), today);
      return shareLocalExport(t('exporting.summary'), async loader => {
        const html = renderSummary(
          locale,
          items,
          await loader.loadThumbnails(items),
        );
        return [await printPdf(locale.t('pdf.summaryTitle'), html)];
      });
    },
    exportProofPack(items, language) {
      const locale = createPdfLocale(language, today);
      return shareLocalExport(t('exporting.proofPack'), async loader => {
        const invoices = await loader.loadInvoices(items);
        const html = renderProofPack(
          locale,
          items,
          await loader.loadPhotos(items),
          invoices,
        );
        return [
          await printPdf(locale.t('exporting.proofPack'), html),
          ...invoices.values(),
        ];
      });
    },
    exportSpreadsheet: () =>
      shareServerExport(
        t('exporting.spreadsheet'),
        exportRoutes.downloadSpreadsheet,
        { query: { language: getLanguage() } },
        'xlsx',
      ),
    exportArchive: () =>
      shareServerExport(
        t('exporting.archive'),
        exportRoutes.downloadArchive,
        {},
        'zip',
      ),
  };
}
