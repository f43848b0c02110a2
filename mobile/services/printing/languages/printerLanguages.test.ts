import { buildLabelBitmap, convertToImage } from '@test/printing/labelBitmaps';
import { readQrCode } from '@test/printing/readQrCode';
import { describe, expect, it } from 'vitest';
import { ready as zplRenderer } from 'zpl-renderer-js';
import { decodePng } from '../label/decodePng';
import { PROTOCOLS_BY_LANGUAGE } from './protocolsByLanguage';

const { zpl, tspl, escpos } = PROTOCOLS_BY_LANGUAGE;

async function renderZpl(bytes) {
  const { api } = await zplRenderer;
  return decodePng(await api.zplToBase64Async(Buffer.from(bytes).toString('ascii'), 50, 30, 8));
}

function decodeTspl(bytes) {
  const text = Buffer.from(bytes).toString('latin1');
  const [, bytesPerRow, rowCount, data] =
    /\r\nCLS\r\nBITMAP 0,0,(\d+),(\d+),0,(.*)\r\nPRINT 1,1\r\n$/s.exec(text);
  return {
    width: Number(bytesPerRow) * 8,
    height: Number(rowCount),
    bytes: Uint8Array.from(Buffer.from(data, 'latin1'), (byte) => 255 - byte),
  };
}

function decodeEscpos(bytes) {
  const buffer = Buffer.from(bytes);
  const offset = buffer.indexOf('1d763000', 0, 'hex') + 4;
  const bytesPerRow = buffer.readUInt16LE(offset);
  const height = buffer.readUInt16LE(offset + 2);
  const data = bytes.slice(offset + 4, offset + 4 + bytesPerRow * height);
  return { width: bytesPerRow * 8, height, bytes: data };
}

describe('ZPL', () => {
  it('is drawn by an independent renderer with a readable piece code', async () => {
    const bytes = zpl.encodeLabel(buildLabelBitmap('B1042-008'));

    const image = await renderZpl(bytes);

    expect(readQrCode(image)).toBe('B1042-008');
  });

  it('is drawn dot for dot', async () => {
    const bitmap = buildLabelBitmap('B1042-008');

    const image = await renderZpl(zpl.encodeLabel(bitmap));

    expect(Buffer.compare(image.pixels, convertToImage(bitmap).pixels)).toBe(0);
  });

  it('keeps a code that contains commands as text', async () => {
    const bytes = zpl.encodeLabel(buildLabelBitmap('Đứt chỉ ^XZ~JR'));

    const image = await renderZpl(bytes);

    expect(readQrCode(image)).toBe('Đứt chỉ ^XZ~JR');
  });
});

describe.each([
  { width: 400, height: 240 },
  { width: 560, height: 400 },
])('a label of $width x $height dots', (size) => {
  const bitmap = buildLabelBitmap('B1042-008', size);

  it('decodes from TSPL to the same bitmap', () => {
    expect(decodeTspl(tspl.encodeLabel(bitmap))).toEqual(bitmap);
  });

  it('decodes from ESC/POS to the same bitmap', () => {
    expect(decodeEscpos(escpos.encodeLabel(bitmap))).toEqual(bitmap);
  });
});

it('gives TSPL the label size in millimetres', () => {
  const bytes = tspl.encodeLabel(buildLabelBitmap('B1-001'));

  expect(Buffer.from(bytes).toString('latin1')).toContain('SIZE 50 mm,30 mm\r\n');
});

it.each([
  ['zpl', '\x02030,0,0,0245,000,0,0,0,000,0,0,0\x03\r\n', 'ready'],
  ['zpl', '\x02030,1,1,0245,000,0,0,0,000,0,0,0\x03\r\n', 'paperOut'],
  ['zpl', '\x02030,0,1,0245,000,0,0,0,000,0,0,0\x03\r\n', 'notReady'],
  ['zpl', '\x02030,', null],
  ['tspl', '\x00', 'ready'],
  ['tspl', '\x20', 'ready'],
  ['tspl', '\x05', 'paperOut'],
  ['tspl', '\x01', 'notReady'],
  ['escpos', '\x12', 'ready'],
  ['escpos', '\x1e', 'ready'],
  ['escpos', '\x72', 'paperOut'],
])('reads the %s status response %j as %s', (language, response, expectedStatus) => {
  const status = PROTOCOLS_BY_LANGUAGE[language].parseStatus(Buffer.from(response, 'latin1'));

  expect(status).toBe(expectedStatus);
});
