import { readFileSync } from 'node:fs';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const PIXELS_PER_MODULE = { Code128: 3, Code39: 3, DataMatrix: 12, QRCode: 9 };

// By default the WebAssembly is loaded from a CDN.
const wasmBytes = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

/** Returns a PNG. */
export async function renderBarcode(
  value: string,
  format: keyof typeof PIXELS_PER_MODULE,
): Promise<Buffer> {
  const { image, error } = await writeBarcode(value, { format, scale: PIXELS_PER_MODULE[format] });
  if (!image) throw new Error(`Cannot encode ${value} as ${format}: ${error}`);
  return Buffer.from(await image.arrayBuffer());
}
