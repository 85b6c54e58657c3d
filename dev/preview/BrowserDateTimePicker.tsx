import { format } from 'date-fns';
import { useRef, type ReactElement } from 'react';

import { BottomSheet, Button } from '../../src/components/common';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function BrowserDateTimePicker({
  isVisible,
  date,
  minimumDate,
  isDarkModeEnabled,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement | null {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleConfirm(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(new Date(inputRef.current.value));
    }
  }

  if (!isVisible) {
    return null;
  }
  return (
    <BottomSheet title="Pick a time" onClose={onCancel}>
      <input
        ref={inputRef}
        required
        type="datetime-local"
        aria-label="Date and time"
        className={isDarkModeEnabled ? 'date-input dark' : 'date-input'}
        defaultValue={format(date, INPUT_FORMAT)}
        min={minimumDate && format(minimumDate, INPUT_FORMAT)}
      />
      <Button label="Confirm" onPress={handleConfirm} />
    </BottomSheet>
  );
}
