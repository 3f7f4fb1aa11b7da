import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {spacing} from '../../constants/theme';
import {getDeliveryBadge, isReconnectNeeded} from '../../tools/posts/entries';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import StatusBadge from '../common/StatusBadge';
import AccountLabel from '../Connections/AccountLabel';

/** The state of a post on one account. */
const DeliveryRow = ({delivery, onReconnect}) => {
  const {links} = useServices();
  const {platform, account, permalink} = delivery;
  const {name} = PLATFORMS[platform];
  const isReconnected =
    delivery.errorKind === 'reconnect' && delivery.isRetryable;
  const reason = isReconnected
    ? 'Reconnected. You can retry this post once.'
    : delivery.reason;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AccountLabel
          platform={platform}
          detail={account?.handle ?? 'Disconnected'}
        />
        <StatusBadge {...getDeliveryBadge(delivery)} style={styles.badge} />
        {Boolean(permalink) && (
          <IconButton
            role="link"
            icon="open-outline"
            size={20}
            color="accentText"
            label={`Open on ${name}`}
            onPress={() => links.openUrl(permalink)}
            style={styles.link}
          />
        )}
      </View>
      {Boolean(reason || isReconnectNeeded(delivery)) && (
        <View style={styles.row}>
          <AppText variant="detail" color="textSecondary" style={styles.reason}>
            {reason ?? 'Access has expired.'}
          </AppText>
          {isReconnectNeeded(delivery) && (
            <Button
              title="Reconnect"
              label={`Reconnect ${name}`}
              variant="tonal"
              isCompact
              onPress={onReconnect}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  badge: {alignSelf: 'center'},
  link: {margin: -spacing.sm},
  reason: {flex: 1},
});

export default DeliveryRow;
