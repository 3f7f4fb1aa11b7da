import {StyleSheet, View} from 'react-native';

import {applyOpacity, colors, radii, spacing} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const FigureTile = ({value, label, icon}) => (
  <View accessible style={styles.tile}>
    <View style={styles.valueRow}>
      {icon && <Icon name={icon} size={14} color="accentText" />}
      <AppText variant="heading" isTabular>
        {value}
      </AppText>
    </View>
    <AppText variant="detail" color="textMuted" isCentered>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: applyOpacity(colors.text, 0.05),
  },
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

export default FigureTile;
