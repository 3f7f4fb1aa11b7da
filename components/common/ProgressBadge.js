import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import ProgressBar from './ProgressBar';
import StatusBadge from './StatusBadge';

/** A StatusBadge, over a bar when `progress` is given. */
const ProgressBadge = ({text, color, progress, style}) => (
  <View style={[styles.stack, style]}>
    <StatusBadge text={text} color={color} />
    {progress !== undefined && <ProgressBar label={text} progress={progress} />}
  </View>
);

const styles = StyleSheet.create({
  stack: {gap: spacing.xs},
});

export default ProgressBadge;
