import type { Marker } from '@topstitch/domain';
import type { SeededRandom } from '../SeededRandom';
import type { LocatedDefect } from './lineProfiles';

interface DefectProfile {
  name: string;
  /** Relative frequency. */
  weight: number;
  /** Matches the labels of the markers where the defect can occur. */
  markerPattern: RegExp;
}

const SEAMS = /collar|neck|placket|shoulder|armhole|cuff|seam|hem|pocket|waistband|fly|rise|yoke/i;
const JOINING_SEAMS = /armhole|seam|shoulder|crotch|rise/i;
const PANELS = /body|chest$|sleeve$|back$|knee|thigh|leg$/i;

const DEFECT_PROFILES: Record<'altered' | 'rejected', DefectProfile[]> = {
  altered: [
    { name: 'Skipped stitch', weight: 36, markerPattern: SEAMS },
    { name: 'Open seam', weight: 17, markerPattern: JOINING_SEAMS },
    { name: 'Uncut thread', weight: 9, markerPattern: SEAMS },
    { name: 'Broken stitch', weight: 8, markerPattern: SEAMS },
    { name: 'Puckering', weight: 6, markerPattern: SEAMS },
    { name: 'Run-off stitch', weight: 4, markerPattern: /collar|placket|pocket|hem|waistband/i },
    { name: 'Oil stain', weight: 3, markerPattern: PANELS },
    { name: 'Raw edge', weight: 3, markerPattern: /hem|cuff|vent/i },
    { name: 'Uneven collar', weight: 3, markerPattern: /^Collar/ },
    { name: 'Uneven hem', weight: 2, markerPattern: /hem/i },
    { name: 'Missing bartack', weight: 2, markerPattern: /vent|loop|fly/i },
    { name: 'Faulty zipper', weight: 2, markerPattern: /^Fly/ },
    { name: 'Dirty mark', weight: 1, markerPattern: PANELS },
    { name: 'Pleat', weight: 1, markerPattern: JOINING_SEAMS },
    { name: 'Loose button', weight: 1, markerPattern: /^(Placket|Buttons|Waistband)/ },
    { name: 'Slanted pocket', weight: 1, markerPattern: /pocket/i },
  ],
  rejected: [
    { name: 'Hole', weight: 9, markerPattern: PANELS },
    { name: 'Oil stain', weight: 5, markerPattern: PANELS },
    { name: 'Shade variation', weight: 4, markerPattern: PANELS },
    { name: 'Slub', weight: 2, markerPattern: PANELS },
  ],
};

/** Locations that are hard to sew, or large, collect most defects. */
const MARKER_WEIGHTS: Record<string, number> = {
  Collar: 12,
  Neckband: 10,
  Waistband: 10,
  'Left side seam': 6,
  'Front hem': 5,
  'Front body': 4,
  'Right armhole': 4,
  'Back rise': 4,
  Placket: 3,
};

export function pickDefect(
  result: keyof typeof DEFECT_PROFILES,
  markers: Marker[],
  random: SeededRandom,
): LocatedDefect {
  const labels = markers.map((marker) => marker.label).sort();
  const { name, markerPattern } = random.pickItem(DEFECT_PROFILES[result], (profile) =>
    labels.some((label) => profile.markerPattern.test(label)) ? profile.weight : 0,
  );
  const markerLabel = random.pickItem(
    labels.filter((label) => markerPattern.test(label)),
    (label) => MARKER_WEIGHTS[label] ?? 1,
  );
  return { defectName: name, markerLabel };
}
