import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {loadNextPage} from '../../tools/api/lists';
import {useFinishedVideos} from '../../tools/api/posts';
import VideoThumbnail from '../Calendar/VideoThumbnail';
import AppText from '../common/AppText';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import ListFooter from '../common/ListFooter';
import PullToRefresh from '../common/PullToRefresh';
import QueryPlaceholder from '../common/QueryPlaceholder';
import ScrollBody from '../common/ScrollBody';
import Touchable from '../common/Touchable';
import VideoSummary from './VideoSummary';

const SKELETON_HEIGHTS = [94, 94, 94];

const VideoList = ({onSelect}) => {
  const navigation = useNavigation();
  const query = useFinishedVideos();
  if (!query.data) {
    return (
      <ScrollBody>
        <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
      </ScrollBody>
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="film-outline"
        title="No finished videos yet"
        message="Export a shoot, and you can schedule it here."
        action={{
          title: 'Go to your shoots',
          onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
        }}
      />
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={render => render.id}
      contentContainerStyle={styles.list}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={
        <AppText variant="label" color="textSecondary">
          Choose a video
        </AppText>
      }
      ListFooterComponent={<ListFooter query={query} />}
      renderItem={({item: render}) => (
        <Touchable onPress={() => onSelect(render)}>
          <Card style={styles.card}>
            <VideoThumbnail render={render} />
            <VideoSummary render={render} />
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Card>
        </Touchable>
      )}
    />
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: 10,
  },
});

export default VideoList;
