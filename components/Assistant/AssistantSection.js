import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useConnector} from '../../tools/api/connector';
import AppText from '../common/AppText';
import ErrorNotice from '../common/ErrorNotice';
import QueryPlaceholder from '../common/QueryPlaceholder';
import LinkCard from './LinkCard';
import RevokeSheet from './RevokeSheet';
import SetupCard from './SetupCard';

const SKELETON_HEIGHTS = [40, 300];

const AssistantSection = () => {
  const query = useConnector();
  const [linkToRevoke, setLinkToRevoke] = useState(null);
  const connector = query.data;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        AI assistant
      </AppText>
      {query.isPending && (
        <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
      )}
      {connector ? (
        <>
          <AppText color="textSecondary">
            {connector.links.length > 0
              ? 'Try asking: “Plan five videos for next week.”'
              : 'Ask Claude or ChatGPT to plan a series. The ideas, scripts and dates appear in Takelark, for no credits.'}
          </AppText>
          {connector.links.map(link => (
            <LinkCard
              key={link.id}
              link={link}
              onRevoke={() => setLinkToRevoke(link)}
            />
          ))}
          <SetupCard connector={connector} />
        </>
      ) : (
        <ErrorNotice error={query.error} onRetry={() => query.refetch()} />
      )}
      {linkToRevoke && (
        <RevokeSheet
          link={linkToRevoke}
          onClose={() => setLinkToRevoke(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.md},
});

export default AssistantSection;
