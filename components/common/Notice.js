import {StyleSheet, View} from 'react-native';

import {applyOpacity, colors, radii, spacing} from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** An inline message. `action` holds the props of an optional Button. */
const Notice = ({
  icon = 'alert-circle-outline',
  color = 'danger',
  title,
  message,
  action,
  style,
}) => (
  <View
    role="alert"
    aria-live="polite"
    style={[
      styles.notice,
      {
        borderColor: applyOpacity(colors[color], 0.4),
        backgroundColor: applyOpacity(colors[color], 0.09),
      },
      style,
    ]}>
    <Icon name={icon} color={color} />
    <View style={styles.text}>
      {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
      {Boolean(message) && (
        <AppText variant="detail" color="textSecondary">
          {message}
        </AppText>
      )}
    </View>
    {action && (
      <Button variant="plain" isCompact style={styles.action} {...action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  text: {flex: 1},
  action: {margin: -spacing.sm},
});

export default Notice;
