import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import ValueSlider from '../common/ValueSlider';
import {useEditor} from './EditorContext';

const PERCENT_LIMITS = {min: 0, max: 100};

/**
 * Applies `operation(composition, value)` live. One drag is one undo step.
 * `title` and `valueText` stand at the two ends; `label` is for screen readers.
 */
const EditSlider = ({
  label,
  title,
  valueText,
  limits = PERCENT_LIMITS,
  operation,
  style,
  ...sliderProps
}) => {
  const {applyChange, closeUndoGroup} = useEditor();
  return (
    <View style={[styles.row, style]}>
      <AppText variant="detail" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <ValueSlider
        label={label}
        minimumValue={limits.min}
        maximumValue={limits.max}
        step={1}
        onValueChange={value =>
          applyChange(composition => operation(composition, value), label)
        }
        onSlidingComplete={closeUndoGroup}
        style={styles.slider}
        {...sliderProps}
      />
      <AppText variant="detailStrong" isTabular style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {minWidth: 44},
  slider: {flex: 1},
  value: {minWidth: 36, textAlign: 'right'},
});

export default EditSlider;
