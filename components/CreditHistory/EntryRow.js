import {format} from 'date-fns';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {formatClockTime} from '../../tools/posts/dates';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const REASONS = {
  signup: {title: 'Welcome credits', icon: 'gift-outline'},
  operator_grant: {title: 'From Takelark', icon: 'gift-outline'},
  pack_purchase: {title: 'Credit pack', icon: 'flash-outline'},
  plan_grant: {title: 'Monthly credits', icon: 'star-outline'},
  plan_expiry: {title: 'Unused credits expired', icon: 'hourglass-outline'},
  store_refund: {title: 'Purchase refunded', icon: 'receipt-outline'},
  charge_refund: {title: 'Credits returned', icon: 'arrow-undo-outline'},
  ideas: {title: 'Five ideas', icon: 'bulb-outline'},
  script: {title: 'Script and shot list', icon: 'document-text-outline'},
  rewrite: {title: 'Script rewrite', icon: 'sparkles-outline'},
  render: {title: 'Video export', icon: 'film-outline'},
};
// For a reason that a newer server has added.
const UNKNOWN_REASON = {title: 'Credits', icon: 'flash-outline'};

const EntryRow = ({entry}) => {
  const {title, icon} = REASONS[entry.reason] ?? UNKNOWN_REASON;
  const isGrant = entry.delta > 0;
  const balanceName = entry.kind === 'plan' ? 'Plan' : 'Pack';
  return (
    <View accessible testID="credit-entry" style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={18} color="textSecondary" />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {`${format(entry.createdAt, 'd MMM yyyy')}, ${formatClockTime(entry.createdAt)} · ${balanceName}`}
        </AppText>
      </View>
      <AppText variant="heading" color={isGrant ? 'success' : 'text'} isTabular>
        {`${isGrant ? '+' : '−'}${Math.abs(entry.delta)}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  iconCircle: {
    padding: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  text: {flex: 1},
});

export default EntryRow;
