import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RetryNotice } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useServices } from '@/hooks/useServices';
import { selectHasDraft } from '@/store/draft/draftSlice';
import { CameraViewfinder } from './CameraViewfinder';
import { ScannerReadyPanel } from './ScannerReadyPanel';

/** The camera, or the reason why only the hardware scanner is available. */
export function ScanArea(): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { openSystemSettings } = useServices();
  const isFocused = useIsFocused();
  const isScannerOnly = useAppSelector((state) => state.settings.isScannerOnly);
  const hasDraft = useAppSelector(selectHasDraft);
  const { status, requestAccess } = useCameraPermission();
  const [hasMountError, setHasMountError] = useState(false);

  const requestFirstAccess = useEffectEvent(requestAccess);
  useEffect(() => {
    if (status === 'undetermined' && !isScannerOnly) void requestFirstAccess();
  }, [isScannerOnly, status]);

  if (isScannerOnly) return <ScannerReadyPanel />;

  if (status === 'denied' || status === 'blocked') {
    return (
      <ScannerReadyPanel>
        <Notice
          icon="videocam-off"
          title={t('camera.denied.title')}
          message={t('camera.denied.message')}
        >
          <Button
            label={t('common:openSettings')}
            variant="outline"
            isCompact
            onPress={openSystemSettings}
          />
        </Notice>
      </ScannerReadyPanel>
    );
  }

  if (hasMountError) {
    return (
      <ScannerReadyPanel>
        <RetryNotice
          icon="videocam-off"
          title={t('camera.failed')}
          message={t('camera.denied.message')}
          onRetry={() => setHasMountError(false)}
        />
      </ScannerReadyPanel>
    );
  }

  return (
    <CameraViewfinder
      isActive={isFocused && !hasDraft && status === 'granted'}
      onMountError={() => setHasMountError(true)}
    />
  );
}
