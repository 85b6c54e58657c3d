import type { ReactElement } from 'react';

import type { ProfileForm } from '../../hooks/useProfileForm';
import { FormField } from '../common';

interface ProfileFieldsProps {
  form: ProfileForm;
}

export function ProfileFields({ form }: ProfileFieldsProps): ReactElement {
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown on the map and with your SOS."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('boatName')}
      />
      <FormField
        control={form.control}
        name="boatName"
        label="Boat name (optional)"
        hint="Used in your Mayday call."
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </>
  );
}
