import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values, Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
