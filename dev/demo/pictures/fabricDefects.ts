import type { SeededRandom } from '../SeededRandom';
import type { Fabric } from './drawFabric';
import { drawRange, drawSoftEllipse, drawStroke, drawThread, GRADIENT_COLORS } from './svgShapes';

const FULL_CIRCLE_RADIANS = 2 * Math.PI;

function formatPolarPoint(angle: number, radius: number): string {
  return `${1.2 * radius * Math.cos(angle)} ${radius * Math.sin(angle)} `;
}

/** Returns a closed, irregular outline around the origin. */
function createOutlinePath(radius: number, phase: number, random: SeededRandom): string {
  const points = drawRange(0, FULL_CIRCLE_RADIANS, 0.1, (angle) => {
    const scale = 1 + 0.12 * Math.sin(3 * angle + phase) + 0.06 * Math.sin(5 * angle - phase);
    return formatPolarPoint(angle, radius * scale + random.nextFloat(-1.5, 1.5));
  });
  return `M${points}Z`;
}

export function drawStain(_fabric: Fabric, random: SeededRandom): string {
  const phase = random.nextFloat(0, FULL_CIRCLE_RADIANS);
  const layers = drawRange(30, 56, 3, (radius) => {
    const path = createOutlinePath(radius, phase, random);
    return `<path d="${path}" fill="${GRADIENT_COLORS.oil}" fill-opacity=".06"/>`;
  });
  const droplets = drawRange(70, 130, 26, (x) => {
    const radius = random.nextFloat(8, 16);
    const y = random.nextFloat(-75, -30);
    return drawSoftEllipse('oil', { x, y, radiusX: radius * 1.2, radiusY: radius, opacity: 0.6 });
  });
  const core = drawSoftEllipse('shadow', { x: -6, y: 2, radiusX: 46, radiusY: 36, opacity: 0.25 });
  return layers + droplets + core;
}

export function drawHole({ color }: Fabric, random: SeededRandom): string {
  const outlinePath = createOutlinePath(36, random.nextFloat(0, FULL_CIRCLE_RADIANS), random);
  const yarnEndPath = drawRange(0, FULL_CIRCLE_RADIANS, 0.16, (angle) => {
    const tip = formatPolarPoint(angle + random.nextFloat(-0.3, 0.3), random.nextFloat(20, 35));
    return `M${formatPolarPoint(angle, random.nextFloat(40, 47))}Q${formatPolarPoint(angle, 33)}${tip}`;
  });
  const frayPath = `${yarnEndPath}M-44-8Q0 8 44-12M-40 14Q-4 24 42 8`;
  return (
    drawSoftEllipse('shadow', { x: 0, y: 4, radiusX: 85, radiusY: 70, opacity: 0.3 }) +
    `<path d="${outlinePath}" fill="#0e0c0b"/>` +
    drawStroke(frayPath, color, 2.2) +
    drawStroke(frayPath, '#fff', 0.9, 0.35)
  );
}

export function drawSlub({ color }: Fabric, random: SeededRandom): string {
  return drawRange(0, 4, 1, (layerIndex) => {
    const halfLength = 130 - 30 * layerIndex;
    const path = `M${-halfLength} 0Q0 ${random.nextFloat(-4, 4)} ${halfLength} 0`;
    const width = 2 + 2.2 * layerIndex;
    return drawThread(path, color, width) + drawStroke(path, '#fff', width * 0.7, 0.3);
  });
}

export function drawShadeVariation(): string {
  return `<rect x="-300" y="-300" width="600" height="300" fill="#1d1405" fill-opacity=".26"/>
    ${drawStroke('M-300 0H300', '#000', 9, 0.14)}${drawStroke('M-300 0H300', '#000', 2.4, 0.55)}`;
}
