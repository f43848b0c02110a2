import sharp from 'sharp';
import { SeededRandom } from '../SeededRandom';
import { drawFabric, type Fabric } from './drawFabric';
import { drawHole, drawShadeVariation, drawSlub, drawStain } from './fabricDefects';
import {
  drawBrokenStitch,
  drawOpenSeam,
  drawPuckering,
  drawRunOffStitch,
  drawSkippedStitch,
  drawUncutThread,
} from './seamDefects';
import { GRADIENT_COLORS } from './svgShapes';

const PICTURE_SIZE = 480;

const DEFECT_DRAWINGS = {
  'Skipped stitch': drawSkippedStitch,
  'Open seam': drawOpenSeam,
  'Broken stitch': drawBrokenStitch,
  Puckering: drawPuckering,
  'Uncut thread': drawUncutThread,
  'Run-off stitch': drawRunOffStitch,
  'Oil stain': drawStain,
  Hole: drawHole,
  'Shade variation': drawShadeVariation,
  Slub: drawSlub,
};
type DrawableDefectName = keyof typeof DEFECT_DRAWINGS;

export interface DefectPicture {
  defectName: DrawableDefectName;
  fabric: Fabric;
  /** Determines the camera angle and the irregularities. */
  seed: string;
}

export function isDrawableDefect(defectName: string): defectName is DrawableDefectName {
  return defectName in DEFECT_DRAWINGS;
}

function drawGradients(): string {
  return Object.entries(GRADIENT_COLORS)
    .map(
      ([id, color]) => `<radialGradient id="${id}">
        <stop stop-color="${color}"/>
        <stop offset=".35" stop-color="${color}" stop-opacity=".75"/>
        <stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </radialGradient>`,
    )
    .join('');
}

/** Draws the arrow sticker with which an inspector marks a defect. */
function drawArrowSticker(random: SeededRandom): string {
  const path = 'M0 0 19 26H8V60H-8V26H-19Z';
  return `<g transform="rotate(${random.nextFloat(-35, 35)}) translate(0 68)">
    <path d="${path}" transform="translate(1.5 2.5)" fill-opacity=".35"/>
    <path d="${path}" fill="#e0392d" stroke="#f0776b" stroke-width=".8" stroke-linejoin="round"/>
  </g>`;
}

/** Renders a close-up of the defect as a JPEG image. */
export function renderDefectPicture({ defectName, fabric, seed }: DefectPicture): Promise<Buffer> {
  const random = new SeededRandom(seed);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-150 -150 300 300"
      width="${PICTURE_SIZE}" height="${PICTURE_SIZE}">
    ${drawGradients()}
    <radialGradient id="vignette" cx=".44" cy=".4" r=".8">
      <stop offset=".35" stop-opacity="0"/><stop offset="1" stop-opacity=".22"/>
    </radialGradient>
    <g transform="rotate(${random.nextFloat(-50, 50)}) translate(0 -12)">
      ${drawFabric(fabric, random)}
      ${DEFECT_DRAWINGS[defectName](fabric, random)}
      ${drawArrowSticker(random)}
    </g>
    <rect x="-150" y="-150" width="300" height="300" fill="url(#vignette)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
