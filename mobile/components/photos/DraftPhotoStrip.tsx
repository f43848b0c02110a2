import { MAX_PHOTO_COUNT } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useInspectionFlow } from '@/contexts/InspectionFlowContext';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { removePhoto } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import { PhotoSlot } from './PhotoSlot';
import { PhotoStrip } from './PhotoStrip';

interface DraftPhotoStripProps {
  /** Null for the record's own photos. */
  defectId: string | null;
  photoIds: readonly string[];
  /** The caption of the full-screen view. */
  title: string;
  size?: number;
}

/** Photos of the open draft, which the user can add to, retake and delete. */
export function DraftPhotoStrip({
  defectId,
  photoIds,
  title,
  size,
}: DraftPhotoStripProps): ReactElement {
  const dispatch = useAppDispatch();
  const { takePhoto } = useInspectionFlow();

  return (
    <PhotoStrip
      photos={photoIds.map((photoId) => ({ photoId, title }))}
      size={size}
      editActions={{
        onRetake: (replacedPhotoId) => takePhoto({ defectId, replacedPhotoId }),
        onDelete: (photoId) => dispatch(editDraft(removePhoto(defectId, photoId))),
      }}
    >
      {photoIds.length < MAX_PHOTO_COUNT && <PhotoSlot defectId={defectId} size={size} />}
    </PhotoStrip>
  );
}
