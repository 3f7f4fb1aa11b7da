import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';

const ChipGroup = ({label, children}) => (
  <View style={styles.group}>
    <AppText variant="detailStrong" color="textSecondary">
      {label}
    </AppText>
    <View role="group" aria-label={label} style={styles.chips}>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default ChipGroup;
