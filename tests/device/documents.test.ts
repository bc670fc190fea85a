import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from '@/device/documents';
import type { DownloadRequest } from '@/device/download';

const mockFetch = jest.fn();
const mockGetDocument = jest.fn();

jest.mock('expo/fetch', () => ({ fetch: (...args: unknown[]) => mockFetch(...args) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockGetDocument() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST: DownloadRequest = {
  url: 'https://pegboard.example/exports/tools?format=csv',
  method: 'GET',
  headers: { Authorization: 'Bearer token' },
  fileName: 'tools.csv',
  mimeType: 'text/csv',
};
const PDF = { uri: 'file:///cache/labels.pdf', name: 'labels.pdf', type: 'application/pdf' };

function mockResponse(status: number, contentType: string, chunks: string[]) {
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(new TextEncoder().encode(chunk)));
      controller.close();
    },
  });
  const headers = new Headers({ 'Content-Type': contentType });
  const text = async () => chunks.join('');
  mockFetch.mockResolvedValue({ status, ok: status < 300, headers, body, text });
}

describe('downloadFile', () => {
  it('writes every chunk of an authenticated response to a file', async () => {
    mockResponse(200, 'text/csv; charset=utf-8', ['name\n', 'Drill\n']);

    const file = await documents.downloadFile(REQUEST);

    expect(mockFetch.mock.lastCall).toMatchObject([REQUEST.url, { headers: REQUEST.headers }]);
    expect(await new File(file.uri).text()).toBe('name\nDrill\n');
  });

  it('replaces a longer file of the same name', async () => {
    mockResponse(200, 'text/csv', ['name\nDrill\nSaw\n']);
    await documents.downloadFile(REQUEST);
    mockResponse(200, 'text/csv', ['name\n']);

    const file = await documents.downloadFile(REQUEST);

    expect(await new File(file.uri).text()).toBe('name\n');
  });

  it('rejects a refusal with its status and body', async () => {
    mockResponse(403, 'application/json', ['{"code":"forbidden"}']);

    await expect(documents.downloadFile(REQUEST)).rejects.toMatchObject({
      status: 403,
      body: '{"code":"forbidden"}',
    });
  });

  it("rejects a captive portal's page", async () => {
    mockResponse(200, 'text/html', ['<h1>Guest Wi-Fi</h1>']);

    await expect(documents.downloadFile(REQUEST)).rejects.toMatchObject({ status: 200 });
  });
});

describe('pickSpreadsheet', () => {
  it('gives a file of unknown type a generic one', async () => {
    const asset = { uri: 'file:///cache/1.csv', name: 'tools.csv' };
    mockGetDocument.mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 12 }] });

    expect(await documents.pickSpreadsheet()).toEqual({
      ...asset,
      type: 'application/octet-stream',
      byteCount: 12,
    });
  });

  it('returns null when the user cancels', async () => {
    mockGetDocument.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickSpreadsheet()).toBeNull();
  });
});

describe('printPdf', () => {
  it('resolves when the user cancels', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
    jest.mocked(printAsync).mockRejectedValue(error);

    await expect(documents.printPdf(PDF)).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('Printer is offline'));

    await expect(documents.printPdf(PDF)).rejects.toThrow('Printer is offline');
  });
});

it('shares a file with its type', async () => {
  await documents.shareFile(PDF);

  expect(shareAsync).toHaveBeenCalledWith(PDF.uri, expect.objectContaining({ mimeType: PDF.type }));
});
