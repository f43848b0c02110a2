import type { Defect, Marker } from '@topstitch/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftPhotoStrip } from '@/components/photos/DraftPhotoStrip';
import { BottomSheet, Button, Divider, IconCircle, ListRow, SectionTitle } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDefectNames } from '@/hooks/useDefectNames';
import { removeDefect, upsertDefect } from '@/store/draft/draftEdits';
import { editDraft } from '@/store/draft/draftThunks';
import { DefectTypeSheet } from './DefectTypeSheet';
import { MarkerListSheet } from './MarkerListSheet';

interface DefectEditSheetProps {
  defect: Defect;
  markers: readonly Marker[];
  onClose: () => void;
}

export function DefectEditSheet({ defect, markers, onClose }: DefectEditSheetProps): ReactElement {
  const { t } = useTranslation(['defects', 'common']);
  const dispatch = useAppDispatch();
  const { getTypeName, getLocationName } = useDefectNames();
  const [editedField, setEditedField] = useState<'type' | 'location' | null>(null);
  const closeFieldSheet = (): void => setEditedField(null);

  function changeDefect(changes: Partial<Defect>): void {
    closeFieldSheet();
    dispatch(editDraft(upsertDefect({ ...defect, ...changes })));
  }

  if (editedField === 'type') {
    return (
      <DefectTypeSheet
        markerId={defect.markerId}
        onSelect={(defectTypeId) => changeDefect({ defectTypeId })}
        onClose={closeFieldSheet}
      />
    );
  }
  if (editedField === 'location') {
    return (
      <MarkerListSheet
        markers={markers}
        markerId={defect.markerId}
        onSelect={(markerId) => changeDefect({ markerId })}
        onClose={closeFieldSheet}
      />
    );
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('edit.remove')}
        icon="trash-outline"
        variant="dangerOutline"
        onPress={() => dispatch(editDraft(removeDefect(defect.id)))}
        style={styles.action}
      />
      <Button label={t('common:done')} onPress={onClose} style={styles.action} />
    </View>
  );

  return (
    <BottomSheet title={t('edit.title')} onClose={onClose} footer={footer}>
      <View>
        <ListRow
          leading={<IconCircle icon="pricetag-outline" />}
          title={getTypeName(defect)}
          subtitle={t('edit.changeType')}
          onPress={() => setEditedField('type')}
        />
        <Divider />
        {markers.length > 0 && (
          <ListRow
            leading={<IconCircle icon="locate-outline" />}
            title={getLocationName(defect) || t('noLocation')}
            subtitle={t('edit.changeLocation')}
            onPress={() => setEditedField('location')}
          />
        )}
      </View>
      <SectionTitle title={t('photos.title')} />
      <DraftPhotoStrip
        defectId={defect.id}
        photoIds={defect.photoIds}
        title={getTypeName(defect)}
        size={64}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
