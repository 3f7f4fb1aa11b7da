import {StyleSheet} from 'react-native';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const SettingsTile = ({
  icon,
  title,
  detail,
  detailColor = 'textMuted',
  onPress,
}) => (
  <Touchable onPress={onPress} style={styles.tile}>
    <Icon name={icon} size={scaleSize(36)} style={styles.icon} />
    <AppText variant="bodyStrong" isCentered>
      {title}
    </AppText>
    <AppText variant="detail" color={detailColor} isCentered>
      {detail}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: {marginBottom: spacing.xs},
});

export default SettingsTile;
