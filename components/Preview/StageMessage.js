import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

/** Fills the frame with `message`. Without an `icon` it shows a spinner. */
const StageMessage = ({icon, message, onRetry}) => (
  <View role="status" style={[StyleSheet.absoluteFill, styles.container]}>
    {icon ? (
      <Icon name={icon} size={24} color="textSecondary" />
    ) : (
      <ActivityIndicator aria-hidden color={colors.text} />
    )}
    <AppText variant="detailStrong" isCentered>
      {message}
    </AppText>
    {onRetry && (
      <Button title="Retry" variant="tonal" isCompact onPress={onRetry} />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});

export default StageMessage;
