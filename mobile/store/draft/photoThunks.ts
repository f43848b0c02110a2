import type { CaptureResult } from '@/services/device/types';
import type { AppThunk } from '../types';
import type { PhotoTarget } from './draft';
import { addPhoto } from './draftEdits';
import { selectDraft } from './draftSlice';
import { editDraft } from './draftThunks';

/** Takes `userId` because the session may have expired while the camera was open. */
function attachPhoto(
  sourceUri: string,
  target: PhotoTarget,
  userId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const photoId = services.randomSource.createUuid();
    await services.photoStorage.savePhoto(photoId, sourceUri);
    dispatch(editDraft(addPhoto(target, photoId), userId));
  };
}

export function capturePhoto(target: PhotoTarget): AppThunk<Promise<CaptureResult['status']>> {
  return async (dispatch, getState, { services, flushState }) => {
    const draft = selectDraft(getState());
    if (!draft) return 'cancelled';

    dispatch(editDraft(() => ({ pendingPhotoTarget: target })));
    try {
      await flushState();
      const result = await services.photoCamera.capturePhoto();
      if (result.status === 'captured') {
        await dispatch(attachPhoto(result.uri, target, draft.userId));
      }
      return result.status;
    } finally {
      dispatch(editDraft(() => ({ pendingPhotoTarget: null }), draft.userId));
    }
  };
}

/** Attaches the photo that was taken while Android had killed the app behind the camera. */
export function recoverPendingPhoto(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const draft = selectDraft(getState());
    if (!draft?.pendingPhotoTarget) return;

    try {
      const uri = await services.photoCamera.recoverPendingPhotoUri();
      if (uri) await dispatch(attachPhoto(uri, draft.pendingPhotoTarget, draft.userId));
    } finally {
      dispatch(editDraft(() => ({ pendingPhotoTarget: null }), draft.userId));
    }
  };
}
