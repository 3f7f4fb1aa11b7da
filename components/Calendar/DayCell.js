import {use} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import {formatLongDay, getToday} from '../../tools/posts/dates';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import {DragContext} from './DragContext';
import DropTarget from './DropTarget';

export const DAY_CELL_HEIGHT = 46;
const MAX_DOT_COUNT = 4;

/** Builds react-native-calendars' `markedDates`. */
export const createMarkings = (entriesByDay, selectedDay) => {
  const markings = Object.fromEntries(
    Object.entries(entriesByDay).map(([day, entries]) => [
      day,
      {dotColors: entries.map(entry => entry.color)},
    ]),
  );
  if (selectedDay) {
    markings[selectedDay] = {...markings[selectedDay], isSelected: true};
  }
  return markings;
};

/** The `dayComponent` of the month grid and the week strip. */
const DayCell = ({date, state, marking = {}, onPress}) => {
  const {dotColors = [], isSelected = false} = marking;
  const drag = use(DragContext);
  const day = date.dateString;
  const today = getToday();
  const isPast = day < today;
  // The library reports a day of a neighbouring month as disabled.
  const isMuted = isPast || state === 'disabled';
  const countLabel =
    dotColors.length > 0 ? `, ${dotColors.length} planned` : '';
  return (
    <Touchable
      role="radio"
      label={formatLongDay(day) + countLabel}
      aria-checked={isSelected}
      // A calendar without drops is a picker, and nothing is planned for the past.
      isDisabled={isPast && !drag}
      onPress={() => onPress(date)}
      style={styles.cell}>
      {drag && !isPast && (
        <DropTarget
          day={day}
          dayByView={drag.dayByView}
          hoveredDay={drag.hoveredDay}
        />
      )}
      <View
        style={[
          styles.disc,
          day === today && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isMuted && !isSelected ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1.3}
          isTabular>
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dotColors.slice(0, MAX_DOT_COUNT).map((color, index) => (
          <View
            key={index}
            style={[styles.dot, {backgroundColor: colors[color]}]}
          />
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: DAY_CELL_HEIGHT,
    paddingTop: 3,
  },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.transparent,
    overflow: 'hidden',
  },
  today: {borderColor: colors.accentBorder},
  selected: {
    borderColor: colors.primaryButton,
    backgroundColor: colors.primaryButton,
  },
  dots: {flexDirection: 'row', gap: 3, marginTop: 2},
  dot: {width: 6, height: 6, borderRadius: radii.full},
});

export default DayCell;
