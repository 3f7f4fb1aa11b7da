import {addWeeks} from 'date-fns';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CalendarProvider, WeekCalendar} from 'react-native-calendars';

import {colors} from '../../constants/theme';
import DayCell, {createMarkings, DAY_CELL_HEIGHT} from './DayCell';
import PeriodBar, {GRID_PADDING, MONDAY} from './PeriodBar';

const THEME = {calendarBackground: colors.transparent};
// WeekCalendar adds margins of its own.
const STRIP_HEIGHT = DAY_CELL_HEIGHT + 16;

const WeekStrip = ({selectedDay, entriesByDay, onSelect}) => {
  const {width} = useWindowDimensions();
  return (
    <View>
      <PeriodBar
        day={selectedDay}
        periodName="week"
        addPeriods={addWeeks}
        onChange={onSelect}
      />
      <View style={styles.strip}>
        <CalendarProvider
          key={width}
          date={selectedDay}
          onDateChanged={day => onSelect(day)}>
          <WeekCalendar
            firstDay={MONDAY}
            calendarWidth={width}
            theme={THEME}
            hideDayNames
            allowShadow={false}
            dayComponent={DayCell}
            markedDates={createMarkings(entriesByDay, selectedDay)}
            style={styles.week}
          />
        </CalendarProvider>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {height: STRIP_HEIGHT},
  week: {
    marginTop: 0,
    marginBottom: 0,
    paddingLeft: GRID_PADDING,
    paddingRight: GRID_PADDING,
  },
});

export default WeekStrip;
