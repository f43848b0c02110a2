import { clampValue } from '@topstitch/domain';
import sharp, { type OverlayOptions } from 'sharp';
import { renderText } from '../text-rendering/renderText';

const IMAGE_SIZE = 1000;
const MARGIN = 110;
const PANEL_SIZE = IMAGE_SIZE + 2 * MARGIN;
const MARKER_RADIUS = 11;
const GRID_POSITIONS = Array.from({ length: 11 }, (_, index) => index / 10);

interface PreviewPanel {
  title: string;
  image: Buffer | null;
  markers: { label: string; x: number; y: number }[];
}

interface Size {
  width: number;
  height: number;
}

function composePng(size: Size, overlays: OverlayOptions[]): Promise<Buffer> {
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(overlays)
    .png()
    .toBuffer();
}

function createGridSvg({ width, height }: Size, markers: PreviewPanel['markers']): Buffer {
  const gridPath = GRID_POSITIONS.map(
    (position) => `M${position * width} 0V${height}M0 ${position * height}H${width}`,
  );
  const circles = markers.map(
    ({ x, y }) => `<circle cx="${x * width}" cy="${y * height}" r="${MARKER_RADIUS}"/>`,
  );
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PANEL_SIZE}" height="${PANEL_SIZE}">
      <g transform="translate(${MARGIN} ${MARGIN})" stroke="#11224e">
        <path d="${gridPath.join('')}" stroke-opacity="0.25"/>
        <g fill="#f87b1b" stroke-width="3">${circles.join('')}</g>
      </g>
    </svg>`);
}

/** Returns `text` centered on a pixel of the garment image, moved inside the panel if necessary. */
async function createTextOverlay(
  text: string,
  fontSize: number,
  center: { x: number; y: number },
): Promise<OverlayOptions> {
  const { data, info } = await sharp((await renderText(text, fontSize)).png)
    .resize({ width: IMAGE_SIZE, withoutEnlargement: true })
    .extend({ top: 4, bottom: 4, left: 6, right: 6, background: 'white' })
    .toBuffer({ resolveWithObject: true });
  const getOffset = (position: number, length: number): number =>
    clampValue(Math.round(MARGIN + position - length / 2), 0, PANEL_SIZE - length);
  return {
    input: data,
    left: getOffset(center.x, info.width),
    top: getOffset(center.y, info.height),
  };
}

async function renderPanel({ title, image, markers }: PreviewPanel): Promise<Buffer> {
  const { data, info } = await sharp(image ?? (await composePng({ width: 1, height: 1 }, [])))
    .resize(IMAGE_SIZE, IMAGE_SIZE, { fit: 'inside' })
    .png()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const textOverlays = await Promise.all([
    createTextOverlay(title, 30, { x: width / 2, y: -72 }),
    createTextOverlay('x', 22, { x: width + 40, y: -20 }),
    createTextOverlay('y', 22, { x: -30, y: height + 36 }),
    ...GRID_POSITIONS.flatMap((position) => [
      createTextOverlay(String(position), 18, { x: position * width, y: -20 }),
      createTextOverlay(String(position), 18, { x: -30, y: position * height }),
    ]),
    ...markers.map(({ label, x, y }) =>
      createTextOverlay(label, 17, { x: x * width, y: y * height + MARKER_RADIUS + 18 }),
    ),
  ]);
  return composePng({ width: PANEL_SIZE, height: PANEL_SIZE }, [
    { input: data, left: MARGIN, top: MARGIN },
    { input: createGridSvg(info, markers), left: 0, top: 0 },
    ...textOverlays,
  ]);
}

/** Returns a PNG with the panels side by side, each an image under a grid and its markers. */
export async function renderStylePreview(panels: readonly PreviewPanel[]): Promise<Buffer> {
  const panelImages = await Promise.all(panels.map(renderPanel));
  return composePng(
    { width: PANEL_SIZE * panels.length, height: PANEL_SIZE },
    panelImages.map((input, index) => ({ input, left: index * PANEL_SIZE, top: 0 })),
  );
}
