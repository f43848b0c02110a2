import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '@/constants/theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  isOnBackground?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('clearSearch')}
      color={COLORS.textSecondary}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      icon="search-outline"
      autoCapitalize="none"
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
