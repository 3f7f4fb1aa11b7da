import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatShortDay, getToday} from '../../tools/posts/dates';
import {useMonthEntries} from '../../tools/posts/useMonthEntries';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Sheet from '../common/Sheet';
import MonthGrid from './MonthGrid';

const clampToToday = day => (day && day > getToday() ? day : getToday());

/** Picks a day on a month grid whose dots show what is already planned. */
const DayPickerSheet = ({
  title,
  confirmVerb,
  initialDay,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}) => {
  // `initialDay` can be a suggestion that loads after the sheet opens.
  const [pickedDay, setPickedDay] = useState(null);
  const selectedDay = clampToToday(pickedDay ?? initialDay);
  const {entriesByDay} = useMonthEntries(selectedDay);
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.grid}>
        <MonthGrid
          selectedDay={selectedDay}
          entriesByDay={entriesByDay}
          onSelect={setPickedDay}
        />
      </View>
      <ErrorNotice error={error} />
      <Button
        title={`${confirmVerb} ${formatShortDay(selectedDay)}`}
        isLoading={isLoading}
        onPress={() => onConfirm(selectedDay)}
      />
      {children}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: {marginHorizontal: -spacing.lg},
});

export default DayPickerSheet;
