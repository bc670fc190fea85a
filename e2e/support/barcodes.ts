import { readFileSync } from 'node:fs';

import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

// By default the WebAssembly is loaded from a CDN.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Returns a PNG. */
export async function renderBarcode(
  value: string,
  format: WriterOptions['format'],
): Promise<Buffer> {
  const { image, error } = await writeBarcode(value, {
    format,
    scale: format === 'DataMatrix' ? 12 : 3,
  });
  if (!image) throw new Error(`Cannot encode ${value} as ${format}: ${error}`);
  return Buffer.from(await image.arrayBuffer());
}
