import {format, parseISO} from 'date-fns';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {getToday, toDay} from '../../tools/posts/dates';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

export const MONDAY = 1;
// The side padding of react-native-calendars' month grid.
export const GRID_PADDING = 5;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Names the month of `day`, and steps by one `periodName` with date-fns' `addPeriods`. */
const PeriodBar = ({day, periodName, addPeriods, onChange}) => {
  const date = parseISO(day);
  const today = getToday();
  return (
    <View>
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}>
          {format(date, 'MMMM yyyy')}
        </AppText>
        {day !== today && (
          <Button
            title="Today"
            variant="plain"
            isCompact
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          size={20}
          label={`Previous ${periodName}`}
          onPress={() => onChange(toDay(addPeriods(date, -1)))}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          label={`Next ${periodName}`}
          onPress={() => onChange(toDay(addPeriods(date, 1)))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="detail"
            color="textMuted"
            isCentered
            style={styles.title}>
            {initial}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg},
  title: {flex: 1},
  weekdays: {
    flexDirection: 'row',
    paddingHorizontal: GRID_PADDING,
    paddingBottom: spacing.xs,
  },
});

export default PeriodBar;
