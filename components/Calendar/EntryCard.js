import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {PLATFORMS} from '../../constants/platforms';
import {colors, radii, spacing} from '../../constants/theme';
import {formatTime} from '../../tools/posts/dates';
import {getPostBadge} from '../../tools/posts/entries';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import StatusBadge from '../common/StatusBadge';
import Touchable from '../common/Touchable';
import {DragContext} from './DragContext';
import VideoThumbnail from './VideoThumbnail';

const LONG_PRESS_MS = 300;
// Below the distance at which the list starts to scroll.
const HANDLE_DRAG_DISTANCE = 4;

const PostSummary = ({post}) => {
  const platforms = post.deliveries.map(({platform}) => PLATFORMS[platform]);
  const time = formatTime(post.scheduledAt);
  return (
    <>
      <VideoThumbnail render={post.render} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {post.title}
        </AppText>
        <View
          role="img"
          aria-label={[time, ...platforms.map(({name}) => name)].join(', ')}
          style={styles.details}>
          <AppText variant="detail" color="textMuted" isTabular>
            {time}
          </AppText>
          {platforms.map(({icon}) => (
            <Icon key={icon} name={icon} size={14} color="textMuted" />
          ))}
        </View>
        <StatusBadge {...getPostBadge(post)} />
      </View>
    </>
  );
};

const IdeaSummary = ({idea}) => (
  <>
    <View style={styles.ideaIcon}>
      <Icon name="bulb-outline" color="warning" />
    </View>
    <View style={styles.text}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {idea.title}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {idea.shootId ? 'Idea · shoot started' : 'Idea · not filmed yet'}
      </AppText>
    </View>
  </>
);

/** Drags from its handle, or from anywhere after a long press. A tap on the handle calls `onMove`. */
const EntryCard = ({entry, onOpen, onMove}) => {
  const {draggedEntry, createGesture} = use(DragContext);
  const isMovable = !entry.post || entry.post.state === 'scheduled';
  const cardGesture = createGesture(entry)
    .activateAfterLongPress(LONG_PRESS_MS)
    .enabled(isMovable);
  const handleGesture = createGesture(entry).minDistance(HANDLE_DRAG_DISTANCE);
  return (
    <Card
      style={[styles.card, draggedEntry?.id === entry.id && styles.dragged]}>
      <GestureDetector gesture={cardGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.text}>
          <Touchable onPress={onOpen} style={styles.summary}>
            {entry.post ? (
              <PostSummary post={entry.post} />
            ) : (
              <IdeaSummary idea={entry.idea} />
            )}
          </Touchable>
        </View>
      </GestureDetector>
      {isMovable && (
        <GestureDetector gesture={handleGesture}>
          <View collapsable={false}>
            <IconButton
              icon="reorder-two-outline"
              color="textMuted"
              label={`Move ${entry.title}`}
              onPress={onMove}
            />
          </View>
        </GestureDetector>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  dragged: {borderStyle: 'dashed', borderColor: colors.accent},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  text: {flex: 1, gap: 3},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  ideaIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
});

export default EntryCard;
