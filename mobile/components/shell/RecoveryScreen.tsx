import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, ScrollContent } from '@/components/ui';
import { COLORS } from '@/constants/theme';

interface RecoveryScreenProps {
  reason: 'crash' | 'startupError';
  onRetry: () => void;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollContent style={styles.screen}>
      <EmptyState
        icon="bandage-outline"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{ label: t('crash.action'), icon: 'refresh', variant: 'primary', onPress: onRetry }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.background },
});
