import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const Hint = ({
  icon = 'information-circle-outline',
  iconColor = 'textMuted',
  text,
  style,
}) => (
  <View style={[styles.row, style]}>
    <Icon name={icon} size={16} color={iconColor} />
    <AppText variant="detail" color="textMuted" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});

export default Hint;
