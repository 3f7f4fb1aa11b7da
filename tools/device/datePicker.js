import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

/** Android opens a dialog of its own. Elsewhere, the caller shows InlinePicker. */
export const datePicker =
  Platform.OS === 'android'
    ? {openDialog: DateTimePickerAndroid.open}
    : {InlinePicker: DateTimePicker};
