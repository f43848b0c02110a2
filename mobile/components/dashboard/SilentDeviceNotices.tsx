import { MINUTE_MS, type Dashboard, type SilentDevice } from '@topstitch/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleList, Notice } from '@/components/ui';
import { useCatalogIndex } from '@/hooks/useCatalogIndex';
import { useFormatters } from '@/hooks/useFormatters';

export function SilentDeviceNotices({
  silentDevices,
}: Pick<Dashboard, 'silentDevices'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { lines } = useCatalogIndex();
  const { formatDuration } = useFormatters();

  function renderNotice(device: SilentDevice, index: number): ReactElement {
    const message = t('silent.message', {
      name: device.inspectorName,
      line: lines.get(device.lineId)?.name ?? '',
      duration: formatDuration(device.silentMinutes * MINUTE_MS),
    });
    return (
      <Notice
        key={index}
        icon="phone-portrait-outline"
        title={t('silent.title')}
        message={message}
      />
    );
  }

  return <CollapsibleList items={silentDevices} collapsedCount={1} renderItem={renderNotice} />;
}
