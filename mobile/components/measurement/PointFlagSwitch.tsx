import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useDefectLimit } from '@/hooks/inspection/useDefectLimit';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { editDraft } from '@/store/draft/draftThunks';
import { setPointFlag } from '@/store/draft/measurementEdits';

interface PointFlagSwitchProps {
  pointIndex: number;
  isFlagged: boolean;
}

export function PointFlagSwitch({ pointIndex, isFlagged }: PointFlagSwitchProps): ReactElement {
  const { t } = useTranslation('measurement');
  const dispatch = useAppDispatch();
  const runWithinDefectLimit = useDefectLimit();
  const setFlag = (isOn: boolean): void => dispatch(editDraft(setPointFlag(pointIndex, isOn)));

  return (
    <SwitchRow
      title={t('flag')}
      titleSize="label"
      isOn={isFlagged}
      activeColor={COLORS.reject}
      onChange={(isOn) => (isOn ? runWithinDefectLimit(() => setFlag(true)) : setFlag(false))}
    />
  );
}
