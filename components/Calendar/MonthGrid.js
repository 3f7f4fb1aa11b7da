import {addMonths} from 'date-fns';
import {View} from 'react-native';
import {Calendar} from 'react-native-calendars';

import {colors} from '../../constants/theme';
import DayCell, {createMarkings} from './DayCell';
import PeriodBar, {MONDAY} from './PeriodBar';

const THEME = {calendarBackground: colors.transparent, weekVerticalMargin: 0};

const EmptyHeader = () => null;

const MonthGrid = ({selectedDay, entriesByDay, onSelect}) => (
  <View>
    <PeriodBar
      day={selectedDay}
      periodName="month"
      addPeriods={addMonths}
      onChange={onSelect}
    />
    <Calendar
      initialDate={`${selectedDay.slice(0, 'yyyy-MM'.length)}-01`}
      firstDay={MONDAY}
      theme={THEME}
      customHeader={EmptyHeader}
      dayComponent={DayCell}
      markedDates={createMarkings(entriesByDay, selectedDay)}
      disableMonthChange
      onDayPress={({dateString}) => onSelect(dateString)}
    />
  </View>
);

export default MonthGrid;
