import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {colors, spacing} from '../../constants/theme';
import {useConnections} from '../../tools/api/connections';
import FailedPostNotice from '../Calendar/FailedPostNotice';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import QueryPlaceholder from '../common/QueryPlaceholder';
import ConnectionRow from './ConnectionRow';
import PagePickerSheet from './PagePickerSheet';
import SocialAccountSheet from './SocialAccountSheet';
import {useConnectionFlow} from './useConnectionFlow';

const SKELETON_HEIGHTS = Object.keys(PLATFORMS).map(() => 53);

const SocialAccounts = () => {
  const query = useConnections();
  const flow = useConnectionFlow();
  const [openConnection, setOpenConnection] = useState(null);

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        Social accounts
      </AppText>
      <ErrorNotice error={flow.error} onRetry={flow.retryCompletion} />
      {query.data ? (
        <Card style={styles.card}>
          {query.data.map((connection, index) => (
            <ConnectionRow
              key={connection.platform}
              connection={connection}
              isConnecting={flow.connectingPlatform === connection.platform}
              onConnect={() => flow.startFlow(connection.platform)}
              onOpen={() => setOpenConnection(connection)}
              style={index > 0 && styles.divided}
            />
          ))}
        </Card>
      ) : (
        <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
      )}
      <FailedPostNotice />
      {openConnection && (
        <SocialAccountSheet
          connection={openConnection}
          onReconnect={() => {
            setOpenConnection(null);
            flow.startFlow(openConnection.platform);
          }}
          onClose={() => setOpenConnection(null)}
        />
      )}
      {flow.pages.length > 0 && (
        <PagePickerSheet
          pages={flow.pages}
          onSelect={flow.selectPage}
          onClose={flow.cancelPageChoice}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  card: {paddingHorizontal: 14, paddingVertical: 0},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
});

export default SocialAccounts;
