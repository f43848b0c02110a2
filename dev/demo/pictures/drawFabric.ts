import type { SeededRandom } from '../SeededRandom';
import { drawRange, drawSoftEllipse, drawStroke } from './svgShapes';

const TILE_SIZE = 72;
const CELL_SIZE = 6;

/** The visible yarn in one cell of each fabric construction, as relative path commands. */
const YARN_PATHS = {
  jersey: 'm1 .6 1.2 4.6m1.6 0 1.2-4.6',
  pique: 'm.8 2 .8-1.2.8 1.2m1.4 3 .8-1.2.8 1.2',
  twill: 'm.7 5.4v-1.6m2-.4v-1.6m2-.4v-.8',
  oxford: 'm.8 1.5h1.6m2.1 2.2v1.6',
};

export interface Fabric {
  construction: keyof typeof YARN_PATHS;
  color: string;
  threadColor: string;
}

function drawYarnTile({ construction }: Fabric, random: SeededRandom): string {
  const yarnPath = YARN_PATHS[construction];
  const maxHighlight = construction === 'twill' ? 0.4 : 0.22;
  return drawRange(0, TILE_SIZE, CELL_SIZE, (y) =>
    drawRange(
      0,
      TILE_SIZE,
      CELL_SIZE,
      (x) =>
        drawStroke(`M${x + 0.7} ${y + 0.7}${yarnPath}`, '#000', 1.6, random.nextFloat(0.1, 0.2)) +
        drawStroke(`M${x} ${y}${yarnPath}`, '#fff', 1.5, random.nextFloat(0.08, maxHighlight)),
    ),
  );
}

function drawFold(x: number, random: SeededRandom): string {
  const radiusX = random.nextFloat(40, 80);
  const fold = { y: random.nextFloat(-150, 150), radiusX, radiusY: 380 };
  return `<g transform="rotate(${random.nextFloat(15, 40)})">
    ${drawSoftEllipse('shadow', { ...fold, x, opacity: 0.14 })}
    ${drawSoftEllipse('highlight', { ...fold, x: x - radiusX, opacity: 0.07 })}
  </g>`;
}

/** Draws 600 x 600 units of slightly creased fabric, centered on the origin. */
export function drawFabric(fabric: Fabric, random: SeededRandom): string {
  return `<pattern id="yarn" width="${TILE_SIZE}" height="${TILE_SIZE}" patternUnits="userSpaceOnUse">
      <rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${fabric.color}"/>
      ${drawYarnTile(fabric, random)}
    </pattern>
    <rect x="-300" y="-300" width="600" height="600" fill="url(#yarn)"/>
    ${drawRange(-140, 240, 160, (x) => drawFold(x, random))}`;
}
