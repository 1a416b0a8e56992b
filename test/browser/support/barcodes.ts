import { readFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

// Without this, the library would download its binary.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
    ),
  },
});

/** Resolves to a PNG. */
export async function drawBarcode(format, text) {
  const { image } = await writeBarcode(text, { format, scale: 4 });
  return Buffer.from(await image.arrayBuffer());
}
