import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const THUMB_SIZE = 22;
const TRACK_PADDING = 3;

/** A switch whose whole row is the touch target. */
const SwitchRow = ({title, isOn, onChange}) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_SIZE : 0, {duration: 150})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  title: {flex: 1},
  track: {
    width: 2 * (THUMB_SIZE + TRACK_PADDING),
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});

export default SwitchRow;
