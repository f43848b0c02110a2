export function sumDefectCounts(defects: readonly { count: number }[]): number {
  return defects.reduce((sum, defect) => sum + defect.count, 0);
}
