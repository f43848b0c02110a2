/** Concatenates the markup of `drawAt` for each position from `start` to `end`, exclusive. */
export function drawRange(
  start: number,
  end: number,
  step: number,
  drawAt: (position: number) => string,
): string {
  const length = Math.ceil((end - start) / step);
  return Array.from({ length }, (_, index) => drawAt(start + index * step)).join('');
}

export function drawStroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws a twisted sewing thread with its shadow. */
export function drawThread(path: string, color: string, width = 2.6): string {
  return `<g transform="translate(.8 1.5)">${drawStroke(path, '#000', width + 1.8, 0.3)}</g>
    ${drawStroke(path, color, width)}
    <g stroke-dasharray=".1 3.4">${drawStroke(path, '#000', width * 0.6, 0.18)}</g>`;
}

export const GRADIENT_COLORS = { shadow: '#000', highlight: '#fff', oil: '#6b4508' };

interface SoftEllipse {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  opacity: number;
}

/** Draws an ellipse that fades to transparent at its edge. */
export function drawSoftEllipse(
  gradientId: keyof typeof GRADIENT_COLORS,
  { x, y, radiusX, radiusY, opacity }: SoftEllipse,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"
    fill="url(#${gradientId})" fill-opacity="${opacity}"/>`;
}
