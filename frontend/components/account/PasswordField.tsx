import { MIN_PASSWORD_LENGTH } from '@lapidex/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';

interface PasswordFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values, Values> {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues>(
  fieldProps: PasswordFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const isNewPassword = fieldProps.autoComplete === 'new-password';
  return (
    <FormTextField
      hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          accessibilityLabel={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
