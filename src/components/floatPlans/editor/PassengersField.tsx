import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { MAX_PASSENGERS } from '../../../../domain/floatPlans/details';
import { AppText, Button, Card, Divider, FormField, IconButton } from '../../common';
import type { PlanFormControl } from './planFormControl';

interface PassengersFieldProps {
  control: PlanFormControl;
}

export function PassengersField({ control }: PassengersFieldProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'passengers' });
  return (
    <Card>
      <AppText variant="detail" color="textSecondary">
        {`Everyone aboard besides you, up to ${MAX_PASSENGERS}.`}
      </AppText>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <FormField
            control={control}
            name={`passengers.${index}.name`}
            label={`Passenger ${index + 1}`}
            placeholder="Full name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            trailing={
              <IconButton
                icon="person-remove"
                color="textSecondary"
                label={`Remove passenger ${index + 1}`}
                onPress={() => remove(index)}
              />
            }
          />
          <FormField
            control={control}
            name={`passengers.${index}.phone`}
            label={`Passenger ${index + 1} phone`}
            isLabelHidden
            placeholder="Phone (optional)"
            inputMode="tel"
            autoComplete="off"
          />
          <Divider />
        </Fragment>
      ))}
      {fields.length < MAX_PASSENGERS ? (
        <Button
          label="Add passenger"
          icon="person-add"
          variant="tonal"
          isCompact
          onPress={() => append({ name: '', phone: '' })}
        />
      ) : (
        <AppText variant="detail" color="textSecondary" isCentered>
          {`A plan holds up to ${MAX_PASSENGERS} passengers.`}
        </AppText>
      )}
    </Card>
  );
}
