import { startOfDay } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { formatZonedDateTime } from '../../../../domain/floatPlans/zonedTime';
import { formatDuration } from '../../../../domain/format/time';
import { MINUTE_MS } from '../../../../domain/time';
import { useServices } from '../../../contexts/ServicesContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { ListRow } from '../../common';
import { usePlanClock } from '../usePlanClock';
import { FieldErrorText } from './FieldErrorText';
import type { PlanFormControl } from './planFormControl';

interface ReturnTimeFieldProps {
  control: PlanFormControl;
}

export function ReturnTimeField({ control }: ReturnTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const { field, fieldState } = useController({ control, name: 'expectedReturnAt' });
  const timeZone = useWatch({ control, name: 'timeZone' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = usePlanClock();

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false);
    field.onChange(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);
  }

  return (
    <>
      <ListRow
        icon="schedule"
        title={formatZonedDateTime(field.value, timeZone)}
        subtitle={
          field.value > now
            ? `Return time, in ${formatDuration(field.value - now)}`
            : 'Return time has passed'
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldErrorText message={fieldState.error?.message} />
      <DateTimePicker
        isVisible={isPickerOpen}
        mode="datetime"
        date={new Date(field.value)}
        minimumDate={startOfDay(now)}
        isDarkModeEnabled={isDark}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
