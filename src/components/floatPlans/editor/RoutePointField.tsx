import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '../../common';
import { ROUTE_FIELDS, type RouteField } from '../routeFields';
import { FieldErrorText } from './FieldErrorText';
import type { PlanFormControl } from './planFormControl';

interface RoutePointFieldProps {
  control: PlanFormControl;
  name: RouteField;
  onPress: (name: RouteField) => void;
}

export function RoutePointField({ control, name, onPress }: RoutePointFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { label, icon, tone } = ROUTE_FIELDS[name];
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={field.value?.name ?? label}
        subtitle={field.value ? label : 'Search or pick on the map'}
        onPress={() => onPress(name)}
      />
      <FieldErrorText message={fieldState.error?.message} />
    </>
  );
}
