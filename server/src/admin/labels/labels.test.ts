import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import decodeQrCode from 'jsqr';
import { expect, it } from 'vitest';
import { loadLabels } from './loadLabels';
import { writeLabelsPdf } from './writeLabelsPdf';

const { createAdmin } = setUpAdminTests();
const LABEL_PRINTER_DPI = 203;
const pdfLibrary = await PDFiumLibrary.init();

/** Returns the text, the image count and the decoded QR code of each page. */
async function printLabels(admin, selection, paper = 'roll') {
  const outputPath = admin.createFilePath('pdf');
  const labels = await loadLabels(await admin.loadContext(), { bundleCodes: [], ...selection });
  await writeLabelsPdf(labels, { outputPath, paper });

  const document = await pdfLibrary.loadDocument(await readFile(outputPath));
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const imageCount = [...page.objects()].filter(({ type }) => type === 'image').length;
    const { data, width, height } = await page.render({
      scale: paper === 'roll' ? LABEL_PRINTER_DPI / 72 : 0.1,
      render: 'bitmap',
    });
    pages.push({ text, imageCount, code: decodeQrCode(data, width, height)?.data });
  }
  document.destroy();
  return pages;
}

it('prints a scannable label for the bundle and for each piece', async () => {
  const admin = await createAdmin();
  await admin.importBundles('B1,S1,Navy,M,G1,L1,2,Final', 'B2,S1,Navy,M,G1,L1,2,Final');
  await admin.importCsv('pieces', ['piece,bundle,piece_number', '0096619663712,B1,2']);

  const pages = await printLabels(admin, { bundleCodes: ['b1'] });

  expect(pages.map(({ code }) => code)).toEqual(['B1', 'B1-001', '0096619663712']);
});

it('prints formula and printer-command characters as text', async () => {
  const admin = await createAdmin();
  await admin.importBundles('B1,S1,Đứt chỉ ^XZ,32x34,=1+1,L1,20,Final');

  const [page] = await printLabels(admin, { only: 'bundles' });

  expect(page.text.split(/\r?\n/)).toEqual([
    'Bundle of 20',
    'S1',
    'Đứt chỉ ^XZ',
    '32x34',
    '=1+1',
    'B1',
  ]);
});

it('prints other scripts as shaped images beside a scannable code', async () => {
  const admin = await createAdmin();
  await admin.importBundles('বান্ডিল-১,S1,أزرق,均码,ချုပ်ကြောင်း,L1,1,Final');

  const pages = await printLabels(admin, { only: 'pieces' });

  expect(pages).toMatchObject([{ code: 'বান্ডিল-১-001', imageCount: 4 }]);
});

it('selects the bundles that meet every criterion, in natural order', async () => {
  const admin = await createAdmin();
  await admin.importBundles(
    'B10,S1,Navy,M,G1,L1,1,Final',
    'B2,S1,Navy,M,G1,L1,1,Final',
    'B3,S1,Navy,M,G2,L1,1,Final',
    'B4,S1,Navy,M,G1,L2,1,Final',
  );

  const pages = await printLabels(admin, { group: 'g1', line: 'L1', only: 'bundles' });

  expect(pages.map(({ code }) => code)).toEqual(['B2', 'B10']);
});

it('fits 24 labels on an A4 sheet', async () => {
  const admin = await createAdmin();
  await admin.importBundles('B1,S1,Navy,M,G1,L1,24,Final');

  const pages = await printLabels(admin, {}, 'a4');

  expect(pages.map(({ text }) => text.match(/Navy/g).length)).toEqual([24, 1]);
});

it('names a bundle code that matches nothing', async () => {
  await expect(printLabels(await createAdmin(), { bundleCodes: ['B9'] })).rejects.toThrow(
    'No active bundle matches B9.',
  );
});
