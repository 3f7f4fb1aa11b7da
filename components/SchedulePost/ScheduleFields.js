import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {
  combineDayAndTime,
  formatShortDay,
  formatClockTime,
  formatTimeZone,
  getTimeZone,
  toDay,
} from '../../tools/posts/dates';
import {useServices} from '../../tools/ServicesContext';
import DayPickerSheet from '../Calendar/DayPickerSheet';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';
import FieldNote from './FieldNote';

const PickerField = ({label, text, isInvalid, onPress}) => (
  <View style={styles.field}>
    <AppText aria-hidden variant="detailStrong" color="textSecondary">
      {label}
    </AppText>
    <Touchable
      label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.input, isInvalid && styles.invalid]}>
      <AppText variant="reading" isTabular>
        {text}
      </AppText>
    </Touchable>
  </View>
);

const ScheduleFields = ({value, problem, onChange}) => {
  const {openDialog, InlinePicker} = useServices().datePicker;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const day = toDay(value);
  const timePickerProps = {
    mode: 'time',
    value,
    onValueChange: (_event, time) => onChange(combineDayAndTime(day, time)),
  };
  const openTimePicker = () => {
    if (openDialog) {
      openDialog(timePickerProps);
    } else {
      setOpenSheet('time');
    }
  };

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <PickerField
          label="Date"
          text={formatShortDay(day)}
          onPress={() => setOpenSheet('date')}
        />
        <PickerField
          label="Time"
          text={formatClockTime(value)}
          isInvalid={Boolean(problem)}
          onPress={openTimePicker}
        />
      </View>
      <FieldNote color="danger" text={problem} />
      <FieldNote
        text={`${formatTimeZone(getTimeZone())}. We post it for you, even if your phone is off.`}
      />
      {openSheet === 'date' && (
        <DayPickerSheet
          title="Pick a day"
          confirmVerb="Post on"
          initialDay={day}
          onConfirm={pickedDay => {
            onChange(combineDayAndTime(pickedDay, value));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'time' && (
        <Sheet title="Pick a time" onClose={closeSheet}>
          <InlinePicker
            {...timePickerProps}
            display="spinner"
            themeVariant="dark"
            style={styles.spinner}
          />
          <Button title="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  field: {flex: 1, gap: 6},
  input: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
  spinner: {alignSelf: 'center'},
});

export default ScheduleFields;
