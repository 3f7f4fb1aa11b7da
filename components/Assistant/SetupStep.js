import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';

const SetupStep = ({number, text, children}) => (
  <View style={styles.step}>
    <View accessible style={styles.row}>
      <View style={styles.number}>
        <AppText variant="detailStrong" color="accentText">
          {number}
        </AppText>
      </View>
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  step: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  text: {flex: 1, paddingTop: 2},
});

export default SetupStep;
