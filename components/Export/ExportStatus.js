import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const ExportStatus = ({icon, iconColor, title, detail}) => (
  <View aria-live="polite" style={styles.status}>
    <View style={styles.titleRow}>
      {icon && <Icon name={icon} size={26} color={iconColor} />}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
    </View>
    <AppText variant="detail" color="textSecondary" isCentered isTabular>
      {detail}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flexShrink: 1},
});

export default ExportStatus;
