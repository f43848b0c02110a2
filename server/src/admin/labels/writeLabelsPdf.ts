import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type { ProgressListener } from '../progress';
import { writeOutputFile } from '../writeOutputFile';
import { drawLabel, type Label } from './drawLabel';
import { PAPER_LAYOUTS, type PaperLayout, type PaperName } from './paperLayouts';
import { TextLineWriter, type Box } from './TextLineWriter';

function getLabelBox(layout: PaperLayout, indexOnPage: number): Box {
  const width = layout.pageWidth / layout.columnCount;
  const height = layout.pageHeight / layout.rowCount;
  return {
    x: (indexOnPage % layout.columnCount) * width + layout.labelMargin,
    y: Math.floor(indexOnPage / layout.columnCount) * height + layout.labelMargin,
    width: width - 2 * layout.labelMargin,
    height: height - 2 * layout.labelMargin,
  };
}

export async function writeLabelsPdf(
  labels: readonly Label[],
  options: { outputPath: string; paper: PaperName; onProgress?: ProgressListener },
): Promise<void> {
  const layout = PAPER_LAYOUTS[options.paper];
  const document = new PDFDocument({
    size: [layout.pageWidth, layout.pageHeight],
    margin: 0,
    autoFirstPage: false,
    info: { Title: 'Topstitch labels' },
  });

  async function drawPages(): Promise<void> {
    const textWriter = new TextLineWriter(document);
    for (const [index, label] of labels.entries()) {
      const indexOnPage = index % (layout.columnCount * layout.rowCount);
      if (indexOnPage === 0) {
        // Yields to the event loop, which writes the finished page to the file.
        await setImmediate();
        if (document.destroyed) return;
        document.addPage();
      }
      await drawLabel(document, textWriter, label, getLabelBox(layout, indexOnPage));
      options.onProgress?.('Drawing labels', index + 1, labels.length);
    }
    document.end();
  }

  await Promise.all([
    writeOutputFile(options.outputPath, document),
    drawPages().catch((error: Error) => document.destroy(error)),
  ]);
}
