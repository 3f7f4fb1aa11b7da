import {StyleSheet, View} from 'react-native';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import {useIsShortWindow} from './useIsShortWindow';

/** `action` holds the props of the one Button. */
const EmptyState = ({icon, title, message, action}) => {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      <View style={[styles.ring, isShortWindow && styles.smallRing]}>
        <Icon
          name={icon}
          size={scaleSize(isShortWindow ? 22 : 32)}
          color="accentText"
        />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  shortContainer: {paddingVertical: spacing.sm},
  ring: {
    width: scaleSize(80),
    height: scaleSize(80),
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  smallRing: {width: scaleSize(48), height: scaleSize(48), marginBottom: 0},
  message: {maxWidth: 300},
  action: {minWidth: 180, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});

export default EmptyState;
