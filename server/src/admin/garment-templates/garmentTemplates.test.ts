import { LANGUAGES } from '@topstitch/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { GARMENT_TEMPLATE_NAMES, loadGarmentTemplate } from './garmentTemplates';

/** 42 points when the image is 280 points wide, as on a 320-point screen. */
const MIN_MARKER_DISTANCE = 0.15;

async function getPixelAlpha(image, { x, y }) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const pixelIndex = Math.round(y * info.height) * info.width + Math.round(x * info.width);
  return data[pixelIndex * info.channels + 3];
}

describe.each(GARMENT_TEMPLATE_NAMES)('the %s template', (name) => {
  it('gives each marker a unique label', async () => {
    const { markers } = await loadGarmentTemplate(name);

    expect(new Set(markers.map((marker) => marker.label)).size).toBe(markers.length);
  });

  it('translates each marker into every other language', async () => {
    const { markers } = await loadGarmentTemplate(name);

    for (const { label, translations } of markers) {
      expect(
        LANGUAGES.filter((language) => !translations[language]),
        label,
      ).toEqual(['en']);
    }
  });

  it("names left and right as the wearer's", async () => {
    const { markers } = await loadGarmentTemplate(name);

    const pairedMarkers = markers.filter((marker) => /^(Left|Right) /.test(marker.label));
    expect(pairedMarkers).not.toHaveLength(0);
    for (const { label, side, x } of pairedMarkers) {
      const isWearersLeft = side === 'front' ? x > 0.5 : x < 0.5;
      expect(label).toMatch(isWearersLeft ? /^Left/ : /^Right/);
    }
  });

  it('separates the markers of a side by a touch target', async () => {
    const { markers } = await loadGarmentTemplate(name);

    for (const marker of markers) {
      const distances = markers
        .filter((other) => other !== marker && other.side === marker.side)
        .map((other) => Math.hypot(other.x - marker.x, other.y - marker.y));
      expect(Math.min(...distances), marker.label).toBeGreaterThanOrEqual(MIN_MARKER_DISTANCE);
    }
  });

  it('positions each marker on the garment', async () => {
    const { frontImage, backImage, markers } = await loadGarmentTemplate(name);

    for (const marker of markers) {
      const alpha = await getPixelAlpha(marker.side === 'front' ? frontImage : backImage, marker);
      expect(alpha, marker.label).toBeGreaterThan(0);
    }
  });
});
