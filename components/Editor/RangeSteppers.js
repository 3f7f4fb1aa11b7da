import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {FRAME_RATE} from '../../constants/video';
import {formatSeconds} from '../../tools/editing/labels';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const STEP_FRAMES = FRAME_RATE / 2;
const STEPPERS = [
  {
    field: 'startFrame',
    title: 'Start',
    decrease: {icon: 'chevron-back', label: 'Move earlier'},
    increase: {icon: 'chevron-forward', label: 'Move later'},
  },
  {
    field: 'frameCount',
    title: 'Length',
    decrease: {icon: 'remove', label: 'Shorten'},
    increase: {icon: 'add', label: 'Lengthen'},
  },
];

/** The tap alternative to moving and trimming `range` on the filmstrip. */
const RangeSteppers = ({range, onChange}) => (
  <View style={styles.row}>
    {STEPPERS.map(({field, title, decrease, increase}) => (
      <View key={field} style={styles.stepper}>
        <IconButton
          {...decrease}
          size={18}
          onPress={() => onChange({[field]: range[field] - STEP_FRAMES})}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="detailStrong" isTabular numberOfLines={1}>
            {formatSeconds(range[field])}
          </AppText>
        </View>
        <IconButton
          {...increase}
          size={18}
          onPress={() => onChange({[field]: range[field] + STEP_FRAMES})}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  value: {flex: 1, alignItems: 'center'},
});

export default RangeSteppers;
