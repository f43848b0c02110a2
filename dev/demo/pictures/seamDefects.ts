import type { SeededRandom } from '../SeededRandom';
import type { Fabric } from './drawFabric';
import { drawRange, drawSoftEllipse, drawStroke, drawThread } from './svgShapes';

// Each seam runs along the x axis, with its defect near the origin.
const STITCH_LENGTH = 20;
const STRAIGHT_SEAM_PATH = 'M-300-20H300';

function drawSeamEdge(path: string): string {
  return `${drawStroke(path, '#000', 16, 0.07)}${drawStroke(path, '#000', 8, 0.14)}
    <g transform="translate(0 5)">${drawStroke(path, '#fff', 7, 0.13)}</g>
    ${drawStroke(path, '#000', 2.4, 0.55)}`;
}

function drawNeedleHole(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="2.3" fill-opacity=".55"/>`;
}

function drawStitches(
  { threadColor }: Fabric,
  getY: (x: number) => number,
  startX = -300,
  endX = 300,
): string {
  const path = drawRange(startX, endX, STITCH_LENGTH, (x) => {
    const nextX = x + STITCH_LENGTH;
    return `M${x + 2.6} ${getY(x) + 0.7}L${nextX - 2.6} ${getY(nextX) - 0.7}`;
  });
  const holes = drawRange(startX, endX + 1, STITCH_LENGTH, (x) => drawNeedleHole(x, getY(x)));
  return holes + drawThread(path, threadColor);
}

/** Draws a twin-needle seam whose upper row has no stitches within `gapRadius` of the origin. */
function drawSeam(fabric: Fabric, gapRadius: number): string {
  return (
    drawSeamEdge(STRAIGHT_SEAM_PATH) +
    drawRange(-gapRadius, gapRadius, STITCH_LENGTH, (x) => drawNeedleHole(x, 0)) +
    drawStitches(fabric, () => 0, -300, -gapRadius) +
    drawStitches(fabric, () => 0, gapRadius) +
    drawStitches(fabric, () => 30)
  );
}

export function drawSkippedStitch(fabric: Fabric, random: SeededRandom): string {
  const floatPath = `M-58 0Q0 ${random.nextFloat(12, 24)} 58 0`;
  return drawSeam(fabric, 60) + drawThread(floatPath, fabric.threadColor);
}

export function drawBrokenStitch(fabric: Fabric, random: SeededRandom): string {
  const endY = random.nextFloat(-55, -35);
  const fiberPath = drawRange(
    -6,
    7,
    4,
    (offset) => `M-24 ${endY}l${offset} -10M22 18l-10 ${offset}`,
  );
  return (
    drawSeam(fabric, 60) +
    drawThread(`M-60 0C-30 4-20-14-24 ${endY}M60 0C40-12 42 18 22 18`, fabric.threadColor) +
    drawStroke(fiberPath, fabric.threadColor, 0.8)
  );
}

export function drawUncutThread(fabric: Fabric, random: SeededRandom): string {
  const tailPath = `M0 0C10-50 80-50 60-85S0-60-30-90 ${random.nextFloat(-90, -50)}-130-110-105`;
  return drawSeam(fabric, 0) + drawThread(tailPath, fabric.threadColor);
}

export function drawRunOffStitch(fabric: Fabric, random: SeededRandom): string {
  const peakY = random.nextFloat(-52, -40);
  return (
    drawSeamEdge(STRAIGHT_SEAM_PATH) +
    drawStitches(fabric, (x) => peakY * Math.exp(-((x / 75) ** 2)))
  );
}

export function drawOpenSeam(fabric: Fabric, random: SeededRandom): string {
  const gapHeight = random.nextFloat(18, 26);
  const strandPath = [-78, -64, -46, 52, 72]
    .map((x) => {
      const edgeY = gapHeight * (1 - (x / 100) ** 2);
      return `M${x} ${-edgeY}Q${x + random.nextFloat(-6, 8)} 0 ${x + 3} ${edgeY}`;
    })
    .join('');
  return (
    drawSeamEdge(`M-300 0H-100Q0 ${2 * gapHeight} 100 0H300M-100 0Q0 ${-2 * gapHeight} 100 0`) +
    `<path d="M-100 0Q0 ${-2 * gapHeight} 100 0Q0 ${2 * gapHeight}-100 0" fill-opacity=".82"/>` +
    drawThread(`${strandPath}M-8 ${-gapHeight}q14 12 2 26`, fabric.threadColor, 1.6) +
    drawStitches(fabric, () => 20, -300, -100) +
    drawStitches(fabric, () => 20, 100)
  );
}

export function drawPuckering(fabric: Fabric, random: SeededRandom): string {
  const getWaveY = (x: number): number => 4 * Math.sin(x / 9) * Math.exp(-((x / 170) ** 2));
  const wrinkles = drawRange(-165, 166, 30, (x) => {
    const radiusY = random.nextFloat(80, 130) - Math.abs(x) / 4;
    const wrinkle = { y: random.nextFloat(-25, 25), radiusX: random.nextFloat(8, 13), radiusY };
    return `<g transform="rotate(${random.nextFloat(-9, 9)} ${x} 0)">
      ${drawSoftEllipse('shadow', { ...wrinkle, x, opacity: 0.42 })}
      ${drawSoftEllipse('highlight', { ...wrinkle, x: x + 12, opacity: 0.24 })}
    </g>`;
  });
  return (
    wrinkles +
    drawSeamEdge(`M-300-20${drawRange(-300, 300, 4, (x) => `L${x} ${getWaveY(x) - 20}`)}`) +
    drawStitches(fabric, getWaveY) +
    drawStitches(fabric, (x) => getWaveY(x) + 30)
  );
}
