import { MAX_DEFECT_COUNT, type Defect } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoSlot } from '@/components/photos/PhotoSlot';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { AppText, Stepper, Touchable } from '@/components/ui';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDefectNames } from '@/hooks/useDefectNames';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { removeDefect, upsertDefect } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';

interface DefectRowProps {
  defect: Defect;
  onEdit: () => void;
}

export function DefectRow({ defect, onEdit }: DefectRowProps): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const dispatch = useAppDispatch();
  const { joinDetails } = useFormatters();
  const { isNarrow } = useLayout();
  const { getTypeName, getLocationName } = useDefectNames();
  const [firstPhotoId] = defect.photoIds;

  return (
    <View style={styles.row}>
      {firstPhotoId ? (
        <PhotoThumbnail photoId={firstPhotoId} onPress={onEdit} />
      ) : (
        <PhotoSlot defectId={defect.id} />
      )}
      <Touchable accessibilityHint={t('edit.title')} onPress={onEdit} style={styles.texts}>
        <AppText size={isNarrow ? 'label' : 'body'} weight="semibold">
          {getTypeName(defect)}
        </AppText>
        <AppText size={isNarrow ? 'caption' : 'label'} color={COLORS.textSecondary}>
          {joinDetails(
            getLocationName(defect) || t('noLocation'),
            !isNarrow && firstPhotoId && t('common:photoCount', { count: defect.photoIds.length }),
          )}
        </AppText>
      </Touchable>
      <Stepper
        label={getTypeName(defect)}
        value={defect.count}
        maxValue={MAX_DEFECT_COUNT}
        onChange={(count) => dispatch(editDraft(upsertDefect({ ...defect, count })))}
        // A defect with photos is removed from its sheet, where the user sees what goes with it.
        onRemove={firstPhotoId ? onEdit : () => dispatch(editDraft(removeDefect(defect.id)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
