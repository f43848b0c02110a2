import QRCode from 'qrcode';
import type { Box, TextLineWriter } from './TextLineWriter';

/** The blank margin that the QR specification requires on each side. */
const QUIET_ZONE_MODULE_COUNT = 4;

export interface Label {
  /** The text in the QR code, also printed under it. */
  code: string;
  heading: string;
  details: string[];
  isBundle: boolean;
}

function drawQrCode(document: PDFKit.PDFDocument, text: string, box: Box): void {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'M' });
  document
    .save()
    .translate(box.x, box.y)
    .scale(box.width / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT))
    .translate(QUIET_ZONE_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT);
  for (let row = 0; row < modules.size; row += 1) {
    let runStart = 0;
    for (let column = 0; column <= modules.size; column += 1) {
      if (column < modules.size && modules.get(row, column)) continue;
      if (column > runStart) document.rect(runStart, row, column - runStart, 1);
      runStart = column + 1;
    }
  }
  document.fill('black').restore();
}

/** Draws a QR code with the details beside it and the code below. A bundle's label is framed. */
export async function drawLabel(
  document: PDFKit.PDFDocument,
  textWriter: TextLineWriter,
  label: Label,
  { x, y, width, height }: Box,
): Promise<void> {
  const qrSize = height * 0.8;
  const padding = height * 0.08;
  if (label.isBundle) document.roundedRect(x, y, width, height, 4).lineWidth(1).stroke('black');
  drawQrCode(document, label.code, { x, y, width: qrSize, height: qrSize });

  const lines = [label.heading, ...label.details];
  const lineHeight = (qrSize - padding) / lines.length;
  for (const [index, line] of lines.entries()) {
    const lineY = y + padding + index * lineHeight;
    const box = { x: x + qrSize, y: lineY, width: width - qrSize - padding, height: lineHeight };
    await textWriter.writeLine(line, box, lineHeight * 0.72);
  }

  const codeHeight = height - qrSize - padding / 2;
  const codeBox = { x: x + padding, y: y + qrSize, width: width - 2 * padding, height: codeHeight };
  await textWriter.writeLine(label.code, codeBox, codeHeight * 0.85);
}
