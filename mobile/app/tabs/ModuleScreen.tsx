import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { MODULE_ICONS } from '@/constants/modules';
import { useCatalog } from '@/hooks/useCatalog';
import { useUser } from '@/hooks/useUser';
import type { StackParamList } from '../navigation/routes';

export function ModuleScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParamList, 'Module'>): ReactElement {
  const { t } = useTranslation('home');
  const { factory } = useCatalog();
  const user = useUser();
  const { moduleId } = route.params;

  return (
    <Screen title={t(`modules.${moduleId}.short`)} subtitle={factory.name}>
      <ScrollContent>
        <EmptyState
          icon={MODULE_ICONS[moduleId]}
          title={t('moduleOpened')}
          message={t('moduleMessage', { module: t(`modules.${moduleId}.title`), name: user.name })}
          action={{ label: t('backToHome'), onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
