import path from 'node:path';
import type { InlineConfig, Logger, PreviewServer, ViteDevServer } from 'vite';
import { createPdfPrinter } from './pdf-printer';

const BASE_CONFIG: InlineConfig = {
  root: path.join(__dirname, 'preview'),
  logLevel: 'warn',
  clearScreen: false,
};

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

interface PreviewOptions {
  apiUrl: string;
  /** If it is taken, the next free one is used. 0 is any free port. */
  port: number;
  /** Serves the output of `buildPreview`, and not the source with hot reload. */
  isPrebuilt: boolean;
}

/** Closing a tab resets its proxied socket, which Vite would log with a stack trace. */
function ignoreClientDisconnects(logger: Logger): Logger {
  return {
    ...logger,
    error(message, options) {
      if (!/ECONNRESET|EPIPE/.test(message)) {
        logger.error(message, options);
      }
    },
  };
}

// Vite is an ES module, hence the dynamic imports.

export async function buildPreview(): Promise<void> {
  const { build } = await import('vite');
  await build(BASE_CONFIG);
}

export async function startPreview({
  apiUrl,
  port,
  isPrebuilt,
}: PreviewOptions): Promise<Preview> {
  const { createLogger, createServer, preview } = await import('vite');
  const pdfPrinter = createPdfPrinter();

  function mountPdfPrinter(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use('/dev/pdf', pdfPrinter.handleRequest);
  }

  const apiProxy = {
    target: apiUrl,
    ws: true,
    rewrite: (url: string) => url.replace(/^\/api/, ''),
  };
  const serverOptions = {
    host: '127.0.0.1',
    port,
    proxy: { '/api/': apiProxy },
  };
  const config: InlineConfig = {
    ...BASE_CONFIG,
    customLogger: ignoreClientDisconnects(
      createLogger(BASE_CONFIG.logLevel, { allowClearScreen: false }),
    ),
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      {
        name: 'pdf-printer',
        configureServer: mountPdfPrinter,
        configurePreviewServer: mountPdfPrinter,
      },
    ],
  };
  const server = isPrebuilt
    ? await preview(config)
    : await (await createServer(config)).listen();

  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async stop() {
      await server.close();
      await pdfPrinter.close();
    },
  };
}
