import { LATIN_FONT_PATH, renderText } from '../text-rendering/renderText';

const POINTS_PER_INCH = 72;
const PIXELS_PER_POINT = 600 / POINTS_PER_INCH;
const MIN_FONT_SIZE = 5;
/** ASCII, and the accented Latin letters of Turkish, Vietnamese and the European languages. */
const LATIN_TEXT_PATTERN = /^[ -~\u00a1-\u017fƠơƯư\u1ea0-\u1ef9]*$/;

/** A rectangle on the page, in points. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface EmbeddedText {
  dataUri: string;
  width: number;
  height: number;
}

/**
 * Writes single lines, shrunk to fit their box. PDFKit has no font fallback and no bidirectional
 * layout, so text in other scripts than Latin is embedded as a 600 dpi image.
 */
export class TextLineWriter {
  private readonly imagesByKey = new Map<string, EmbeddedText>();

  constructor(private readonly document: PDFKit.PDFDocument) {
    document.font(LATIN_FONT_PATH);
  }

  async writeLine(text: string, box: Box, fontSize: number): Promise<void> {
    if (LATIN_TEXT_PATTERN.test(text)) return this.writeLatinLine(text, box, fontSize);
    const image = await this.getTextImage(text, fontSize);
    const scale = Math.min(
      1 / PIXELS_PER_POINT,
      box.width / image.width,
      box.height / image.height,
    );
    const y = box.y + (box.height - image.height * scale) / 2;
    this.document.image(image.dataUri, box.x, y, { scale });
  }

  private writeLatinLine(text: string, box: Box, fontSize: number): void {
    const naturalWidth = this.document.fontSize(fontSize).widthOfString(text);
    const fittingSize = (fontSize * (box.width - 1)) / naturalWidth;
    this.document.fontSize(Math.max(MIN_FONT_SIZE, Math.min(fontSize, fittingSize)));
    const height = this.document.currentLineHeight();
    const y = box.y + (box.height - height) / 2;
    this.document.text(text, box.x, y, { width: box.width, height, ellipsis: true });
  }

  /** PDFKit embeds an image once per distinct string, so a repeated text adds no bytes. */
  private async getTextImage(text: string, fontSize: number): Promise<EmbeddedText> {
    const key = `${fontSize} ${text}`;
    const cachedImage = this.imagesByKey.get(key);
    if (cachedImage) return cachedImage;
    const { png, width, height } = await renderText(text, Math.round(fontSize * PIXELS_PER_POINT));
    const image = { dataUri: `data:image/png;base64,${png.toString('base64')}`, width, height };
    this.imagesByKey.set(key, image);
    return image;
  }
}
