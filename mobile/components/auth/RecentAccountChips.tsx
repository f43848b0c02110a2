import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import type { RecentAccount } from '@/store/session/sessionSlice';

interface RecentAccountChipsProps {
  accounts: RecentAccount[];
  selectedUserId: string;
  onSelect: (account: RecentAccount) => void;
}

/** The users who share this device, so that a shift change needs only a tap and a password. */
export function RecentAccountChips({
  accounts,
  selectedUserId,
  onSelect,
}: RecentAccountChipsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { isShort } = useLayout();
  const maxChipCount = isShort ? 2 : 4;

  return (
    <View style={styles.section}>
      {!isShort && (
        <AppText size="label" color={COLORS.textSecondary}>
          {t('recentUsers')}
        </AppText>
      )}
      <View style={styles.chips}>
        {accounts.slice(0, maxChipCount).map((account) => (
          <Chip
            key={`${account.factoryCode}/${account.displayCode}`}
            label={account.name}
            accessibilityLabel={t('continueAs', { name: account.name })}
            variant={account.displayCode === selectedUserId ? 'active' : 'default'}
            onPress={() => onSelect(account)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
