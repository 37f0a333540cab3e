import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormErrorBanner } from './FormErrorBanner';
import { PasswordField } from './PasswordField';
import type { AccountForm } from './useAccountForm';

interface NewPasswordSectionProps<Values extends FieldValues> {
  form: AccountForm<Values>;
  name: FieldPathByValue<Values, string>;
  submitLabel: string;
}

/** The end of a form that replaces the password: its last field, its error and its button. */
export function NewPasswordSection<Values extends FieldValues>({
  form: { control, submitForm, isSubmitting, formError },
  name,
  submitLabel,
}: NewPasswordSectionProps<Values>): ReactElement {
  return (
    <>
      <PasswordField
        control={control}
        name={name}
        label="New password"
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <FormErrorBanner message={formError} />
      <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
