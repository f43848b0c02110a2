export interface LabelDefect {
  defectTypeId: string;
  markerId?: string | null;
  measurementSpecId?: string | null;
  count: number;
}

/** What a label says. Ids become names, in the user's language, when the label is drawn. */
export interface LabelContent {
  kind: 'repair' | 'reject';
  pieceCode: string;
  /** Style, color and size are absent for a code that was recorded offline. */
  styleId?: string | null;
  color?: string | null;
  size?: string | null;
  lineId: string;
  defects: LabelDefect[];
  inspectorId: string;
  createdAt: string;
}

export interface DefectText {
  count: number;
  name: string;
  location: string;
}

/** A label's content in the user's language, ready to draw. */
export interface LabelText {
  kind: LabelContent['kind'] | 'test';
  code: string;
  styleAndColor: string;
  size: string;
  defects: DefectText[];
  lineAndInspector: string;
  time: string;
}
