import type { Fabric } from '../pictures/drawFabric';
import { isDrawableDefect } from '../pictures/renderDefectPicture';
import { createStableId, getRow, type HistoryContext } from './historyContext';

const FABRICS: (Fabric & { name: string })[] = [
  { name: 'Navy', construction: 'pique', color: '#1f2f5c', threadColor: '#c5cee8' },
  { name: 'Forest green', construction: 'pique', color: '#1f4d3a', threadColor: '#b5d4c3' },
  { name: 'White', construction: 'jersey', color: '#f8f7f3', threadColor: '#ffffff' },
  { name: 'Heather gray', construction: 'jersey', color: '#a2a5ab', threadColor: '#eeeff1' },
  { name: 'Indigo', construction: 'twill', color: '#1e3558', threadColor: '#d9983a' },
  { name: 'Stonewash', construction: 'twill', color: '#557aa3', threadColor: '#e3a74d' },
  { name: 'Sky blue', construction: 'oxford', color: '#a9c8ea', threadColor: '#f7fafd' },
];

interface PictureRequest {
  defectName: string;
  color: string;
  /** Equal requests share one photo, which saves rendering time. */
  variant: string;
}

/** Adds the picture to `context` and returns its photo ids: none for a defect with no drawing. */
export function registerPicture(
  context: HistoryContext,
  { defectName, color, variant }: PictureRequest,
): string[] {
  if (!isDrawableDefect(defectName)) return [];
  const seed = `${defectName}/${color}/${variant}`;
  const photoId = createStableId(context, seed);
  context.pictures.set(photoId, { defectName, fabric: getRow(FABRICS, 'name', color), seed });
  return [photoId];
}
