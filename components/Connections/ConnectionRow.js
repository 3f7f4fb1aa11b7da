import {formatDistanceToNowStrict} from 'date-fns';
import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {spacing} from '../../constants/theme';
import {isReconnectDue} from '../../tools/api/connections';
import Button from '../common/Button';
import StatusBadge from '../common/StatusBadge';
import Touchable from '../common/Touchable';
import AccountLabel from './AccountLabel';

const describeConnection = ({account, isAvailable}) => {
  if (!isAvailable) {
    return {detail: 'Not available yet'};
  }
  if (!account) {
    return {detail: 'Not connected'};
  }
  if (account.status === 'expired') {
    return {detail: 'Access expired', detailColor: 'warning'};
  }
  if (account.isExpiring) {
    const detail = `Expires in ${formatDistanceToNowStrict(account.expiresAt)}`;
    return {detail, detailColor: 'warning'};
  }
  return {detail: account.handle};
};

const ConnectionRow = ({
  connection,
  isConnecting,
  onConnect,
  onOpen,
  style,
}) => {
  const {platform, account, isAvailable} = connection;
  const isHealthy =
    Boolean(account) && !isReconnectDue(account) && !isConnecting;
  const verb = account ? 'Reconnect' : 'Connect';
  const label = (
    <AccountLabel platform={platform} {...describeConnection(connection)} />
  );
  return (
    <View style={[styles.row, style]}>
      {account ? (
        <Touchable
          accessibilityHint="Reconnect or disconnect"
          onPress={onOpen}
          style={[styles.row, styles.account]}>
          {label}
          {isAvailable && isHealthy && (
            <StatusBadge
              text="Connected"
              color="success"
              style={styles.badge}
            />
          )}
        </Touchable>
      ) : (
        label
      )}
      {isAvailable && !isHealthy && (
        <Button
          title={verb}
          label={`${verb} ${PLATFORMS[platform].name}`}
          variant={account ? 'tonal' : 'secondary'}
          isCompact
          isLoading={isConnecting}
          onPress={onConnect}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 62,
  },
  account: {flex: 1},
  badge: {alignSelf: 'center'},
});

export default ConnectionRow;
