import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { Dialog, type ButtonProps } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useUser } from '@/hooks/useUser';
import type { UserSettings } from '@/store/settings/settingsSlice';
import { changeUserSettings, type ShiftStatus } from '@/store/settings/settingsThunks';

interface ShiftChangeDialogProps {
  shiftStatus: ShiftStatus;
  onContinue: () => void;
  onClose: () => void;
}

export function ShiftChangeDialog({
  shiftStatus,
  onContinue,
  onClose,
}: ShiftChangeDialogProps): ReactElement {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const user = useUser();
  const { shift, shiftKey, runningShift } = shiftStatus;
  const [isSwitchingUser, setIsSwitchingUser] = useState(false);
  if (isSwitchingUser) return <SignOutDialog onClose={() => setIsSwitchingUser(false)} />;

  function continueWithSettings(changes: UserSettings): void {
    dispatch(changeUserSettings(changes));
    onContinue();
  }

  const actions: ButtonProps[] = [
    {
      label: t('shiftChange.overtime', { shift: shift.name }),
      variant: 'outline',
      onPress: () => continueWithSettings({ overtimeShiftKey: shiftKey }),
    },
  ];
  if (runningShift) {
    actions.push({
      label: t('shiftChange.runningShift', { shift: runningShift.name }),
      variant: 'outline',
      onPress: () => continueWithSettings({ shiftId: runningShift.id }),
    });
  }
  actions.push({
    label: t('shiftChange.switchUser'),
    icon: 'people-outline',
    variant: 'outline',
    onPress: () => setIsSwitchingUser(true),
  });

  return (
    <Dialog
      icon="time-outline"
      title={t('shiftChange.title')}
      message={t('shiftChange.message', {
        name: user.name,
        shift: shift.name,
        start: shift.start,
        end: shift.end,
      })}
      actions={actions}
      onClose={onClose}
    />
  );
}
