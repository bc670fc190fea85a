import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { type Page, test } from '@playwright/test';

const PYTHON_PATH = path.join(__dirname, '../../server/.venv/bin/python');
// `crop` is what surrounds the label, in points: left, bottom, right, top.
const RENDER_SCRIPT = `
import sys, pypdfium2
page = pypdfium2.PdfDocument(sys.argv[1])[0]
page.render(scale=200 / 72, crop=(13.5, 684, 409.5, 36)).to_pil().save(sys.stdout.buffer, "PNG")
`;

export function buildToolCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_row, index) => `Clamp,C-${index + 1},Hand tools`);
  return ['Name,Tag,Category', ...rows].join('\n');
}

export async function throttleUploads(page: Page, bytesPerSecond: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

/** On the first step of an import. */
export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Presses a button that prints or shares, and returns the path of the file. */
export async function receiveFile(page: Page, buttonName: string): Promise<string> {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await downloadEvent;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** Returns the first label of an Avery 5160 PDF as a PNG, at 200 dpi. */
export async function renderFirstLabel(pdfPath: string): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-c', RENDER_SCRIPT, pdfPath], {
    encoding: 'buffer',
  });
  return stdout;
}
