import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {SHOOT_LIMITS} from '../../tools/shoots/limits';
import AppText from './AppText';
import Icon from './Icon';
import ValueSlider from './ValueSlider';

const STEP_WPM = 5;

/** `onChange` runs during a drag and `onCommit` at its end. `isCompact` fits one row. */
const PaceSlider = ({paceWpm, onChange, onCommit, isCompact, style}) => {
  const [draggedWpm, setDraggedWpm] = useState(null);
  const isDraggingRef = useRef(false);
  const shownWpm = draggedWpm ?? paceWpm;

  const slider = (
    <ValueSlider
      label="Teleprompter pace"
      minimumValue={SHOOT_LIMITS.paceWpm.minimum}
      maximumValue={SHOOT_LIMITS.paceWpm.maximum}
      step={STEP_WPM}
      value={paceWpm}
      onSlidingStart={() => {
        isDraggingRef.current = true;
      }}
      onValueChange={value => {
        onChange?.(value);
        if (isDraggingRef.current) {
          setDraggedWpm(value);
        } else {
          // A screen reader changes the value without a drag.
          onCommit?.(value);
        }
      }}
      onSlidingComplete={value => {
        isDraggingRef.current = false;
        setDraggedWpm(null);
        onCommit?.(value);
      }}
      style={isCompact && styles.compactSlider}
    />
  );

  return isCompact ? (
    <View style={[styles.row, style]}>
      <Icon name="speedometer-outline" />
      {slider}
      <AppText variant="bodyStrong" isTabular style={styles.compactValue}>
        {shownWpm} wpm
      </AppText>
    </View>
  ) : (
    <View style={style}>
      <View style={[styles.row, styles.labelRow]}>
        <AppText variant="bodyStrong">Teleprompter pace</AppText>
        <AppText color="textSecondary" isTabular>
          {shownWpm} words a minute
        </AppText>
      </View>
      {slider}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm},
  labelRow: {flexWrap: 'wrap', justifyContent: 'space-between'},
  compactSlider: {flex: 1},
  // A constant width keeps the track still when the pace gains a digit.
  compactValue: {minWidth: 68, textAlign: 'right'},
});

export default PaceSlider;
