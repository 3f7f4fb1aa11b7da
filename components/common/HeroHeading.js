import {StyleSheet, View} from 'react-native';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import AppText from './AppText';

const HeroHeading = ({label, title, message}) => (
  <View style={styles.heading}>
    <AppText variant="label" color="accentText" isCentered>
      {label}
    </AppText>
    <AppText role="heading" variant="display" isCentered>
      {title}
    </AppText>
    <View style={styles.rule} />
    {Boolean(message) && (
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: spacing.xs},
  rule: {
    width: scaleSize(60),
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});

export default HeroHeading;
