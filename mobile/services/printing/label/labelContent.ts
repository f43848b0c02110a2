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
