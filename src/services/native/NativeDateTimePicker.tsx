import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../dateTimePicker';

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  // `isDarkModeEnabled` colours only the iOS sheet. Its wheels would follow the system's theme.
  return (
    <DateTimePickerModal {...props} themeVariant={props.isDarkModeEnabled ? 'dark' : 'light'} />
  );
}
