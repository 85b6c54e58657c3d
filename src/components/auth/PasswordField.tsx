import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, IconButton, type FormFieldProps } from '../common';

export function PasswordField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      label="Password"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
