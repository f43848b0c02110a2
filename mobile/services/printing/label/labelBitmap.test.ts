import { buildImage, convertToImage, LATIN_SCRIPT } from '@test/printing/labelBitmaps';
import { readQrCode } from '@test/printing/readQrCode';
import { MAX_CODE_LENGTH } from '@topstitch/domain';
import { describe, expect, it } from 'vitest';
import { createLabelBitmap } from './labelBitmap';
import { calculateLabelLayout } from './labelLayout';
import { getLabelDotSize, LABEL_SIZE_IDS } from './labelSizes';

const DEFAULT_LAYOUT = calculateLabelLayout('B1-001', { width: 400, height: 240 }, LATIN_SCRIPT);

function formatRow(bitmap, y) {
  const bytesPerRow = bitmap.width / 8;
  const row = bitmap.bytes.subarray(y * bytesPerRow, (y + 1) * bytesPerRow);
  return Array.from(row, (byte) => byte.toString(2).padStart(8, '0')).join('');
}

describe.each(LABEL_SIZE_IDS)('a %s mm label', (sizeId) => {
  const size = getLabelDotSize(sizeId, 'zpl');

  it.each([
    ['short', 'B1-001'],
    ['numeric', '0096619663712'],
    ['Bengali', 'বান্ডিল-০০১'],
    ['maximum-length', 'x'.repeat(MAX_CODE_LENGTH)],
  ])('has a readable QR code for a %s code', (_description, code) => {
    const layout = calculateLabelLayout(code, size, LATIN_SCRIPT);

    const bitmap = createLabelBitmap(buildImage(size), layout);

    expect(readQrCode(convertToImage(bitmap))).toBe(code);
  });

  it('has room for a defect in Burmese, whose lines are the tallest', () => {
    const burmeseScript = { isRightToLeft: false, lineHeightRatio: 2.2 };

    const layout = calculateLabelLayout('B1042-008', size, burmeseScript);

    expect(layout.defectRowCount).toBeGreaterThanOrEqual(1);
  });
});

it('draws the seven modules of a finder pattern at whole dots each', () => {
  const { y, dotsPerModule } = DEFAULT_LAYOUT.qrCode;

  const bitmap = createLabelBitmap(buildImage(DEFAULT_LAYOUT), DEFAULT_LAYOUT);

  expect(dotsPerModule).toBe(5);
  expect(formatRow(bitmap, y)).toMatch(/^0{16}1{35}0{5}/);
});

it('moves the QR code to the right edge of a right-to-left label without mirroring it', () => {
  const script = { ...LATIN_SCRIPT, isRightToLeft: true };
  const layout = calculateLabelLayout('B1-001', DEFAULT_LAYOUT, script);
  const lastRow = layout.qrCode.y + layout.qrCode.size - 1;

  const bitmap = createLabelBitmap(buildImage(layout), layout);

  expect(formatRow(bitmap, lastRow)).toMatch(/^0{279}1{35}0{5}/);
});

it.each([
  [401, '1'.repeat(400)],
  [399, `${'1'.repeat(399)}0`],
])('fits a capture that is %i pixels wide to 400 dots', (width, expectedRow) => {
  const image = buildImage({ width, height: 241 }, (_x, y) => y === 200);

  const bitmap = createLabelBitmap(image, DEFAULT_LAYOUT);

  expect(formatRow(bitmap, 200)).toBe(expectedRow);
  expect(formatRow(bitmap, 201)).not.toContain('1');
});

it('leaves transparent pixels white', () => {
  const image = { width: 400, height: 240, pixels: new Uint8Array(400 * 240 * 4) };

  const bitmap = createLabelBitmap(image, DEFAULT_LAYOUT);

  expect(formatRow(bitmap, 200)).not.toContain('1');
});

it('narrows a 50 mm label to the 384 dots of a receipt printer', () => {
  expect(getLabelDotSize('50x30', 'escpos')).toEqual({ width: 384, height: 240 });
});
