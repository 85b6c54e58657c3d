import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '../common';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  return (
    <FormField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
