import { useState, type ComponentProps, type ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { Credentials } from '@/services/session/authenticationTypes';

const FIELD_PROPS: Record<keyof Credentials, ComponentProps<typeof TextField>> = {
  factoryCode: { icon: 'business-outline', autoCapitalize: 'characters', returnKeyType: 'next' },
  userId: { icon: 'person-outline', autoCapitalize: 'characters', returnKeyType: 'next' },
  password: { icon: 'lock-closed-outline', autoCapitalize: 'none', returnKeyType: 'go' },
};

interface CredentialFieldProps {
  name: keyof Credentials;
  control: Control<Credentials>;
  onSubmit: () => void;
}

export function CredentialField({ name, control, onSubmit }: CredentialFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const isPassword = name === 'password';
  const [isMasked, setIsMasked] = useState(isPassword);

  const maskButton = (
    <IconButton
      icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
      label={t(isMasked ? 'showPassword' : 'hidePassword')}
      color={COLORS.textSecondary}
      onPress={() => setIsMasked(!isMasked)}
    />
  );

  return (
    <Controller
      name={name}
      control={control}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...FIELD_PROPS[name]}
          ref={ref}
          label={t(name)}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          submitBehavior={isPassword ? 'blurAndSubmit' : 'submit'}
          secureTextEntry={isMasked}
          // Devices are shared, so the system must not offer one user's password to the next.
          autoComplete="off"
          errorMessage={fieldState.error && t(`required.${name}`)}
          trailing={isPassword && maskButton}
        />
      )}
    />
  );
}
