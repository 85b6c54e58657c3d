/** The subset of react-native-modal-datetime-picker's props that the app uses. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'datetime';
  date: Date;
  minimumDate?: Date;
  isDarkModeEnabled?: boolean;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
