export interface LocatedDefect {
  defectName: string;
  markerLabel: string;
}

interface StyleProfile {
  code: string;
  colors: string[];
  sizes: string[];
  inlineOperations: string[];
}

export interface LineProfile {
  lineNumber: number;
  style: StyleProfile;
  targetPieces: { Day: number; Night: number };
  /** Mean defects per hundred pieces, not counting `backlog`. */
  baseDhuPercent: number;
  /** A defect that occurs in every shift and stays unresolved for about a day. */
  backlog?: LocatedDefect & { piecesPerShift: number };
}

export type ShiftName = keyof LineProfile['targetPieces'];
export const SHIFT_NAMES: ShiftName[] = ['Day', 'Night'];

const LETTER_SIZES = ['S', 'M', 'L', 'XL'];

const POLO: StyleProfile = {
  code: 'PL-2207',
  colors: ['Navy', 'Forest green'],
  sizes: LETTER_SIZES,
  inlineOperations: ['Collar attach', 'Side seam'],
};
const T_SHIRT: StyleProfile = {
  code: 'TS-1180',
  colors: ['White', 'Heather gray'],
  sizes: LETTER_SIZES,
  inlineOperations: ['Sleeve attach', 'Hemming'],
};
const JEANS: StyleProfile = {
  code: 'DN-5012',
  colors: ['Indigo', 'Stonewash'],
  sizes: ['30', '32', '34', '36'],
  inlineOperations: ['Waistband attach', 'Side seam'],
};
const SHIRT: StyleProfile = {
  code: 'WS-3340',
  colors: ['Sky blue'],
  sizes: LETTER_SIZES,
  inlineOperations: ['Collar attach', 'Sleeve attach'],
};

/** The line of the sign-in accounts and the sample bundles. */
export const SIGN_IN_LINE: LineProfile = {
  lineNumber: 4,
  style: POLO,
  targetPieces: { Day: 460, Night: 230 },
  baseDhuPercent: 5.4,
  backlog: { defectName: 'Puckering', markerLabel: 'Placket', piecesPerShift: 1 },
};

export const LINE_PROFILES: LineProfile[] = [
  {
    lineNumber: 1,
    style: T_SHIRT,
    targetPieces: { Day: 360, Night: 180 },
    baseDhuPercent: 2.4,
    backlog: { defectName: 'Oil stain', markerLabel: 'Front body', piecesPerShift: 1 },
  },
  {
    lineNumber: 2,
    style: JEANS,
    targetPieces: { Day: 260, Night: 140 },
    baseDhuPercent: 6.6,
    backlog: { defectName: 'Open seam', markerLabel: 'Left side seam', piecesPerShift: 2 },
  },
  { lineNumber: 3, style: SHIRT, targetPieces: { Day: 240, Night: 120 }, baseDhuPercent: 4.2 },
  SIGN_IN_LINE,
  {
    lineNumber: 5,
    style: POLO,
    targetPieces: { Day: 300, Night: 160 },
    baseDhuPercent: 3.8,
    backlog: { defectName: 'Broken stitch', markerLabel: 'Right cuff', piecesPerShift: 2 },
  },
  { lineNumber: 6, style: T_SHIRT, targetPieces: { Day: 320, Night: 160 }, baseDhuPercent: 2.2 },
];

export function getLineName({ lineNumber }: LineProfile): string {
  return `Line ${lineNumber}`;
}

/** Returns the user ID of the inspector who records the line's history in that shift. */
export function getInspectorCode({ lineNumber }: LineProfile, shiftName: ShiftName): string {
  return `QC-0${lineNumber}0${SHIFT_NAMES.indexOf(shiftName) + 1}`;
}
