import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A pill that is shorter than its touch target. `children` follow the title. */
const TopBarButton = ({
  title,
  icon,
  isPrimary,
  children,
  ...touchableProps
}) => (
  <Touchable label={title} style={styles.target} {...touchableProps}>
    <View style={[styles.pill, isPrimary && styles.primary]}>
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="detailStrong">{title}</AppText>
      {children}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {justifyContent: 'center', minHeight: sizes.touchTarget},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  primary: {backgroundColor: colors.primaryButton},
});

export default TopBarButton;
