import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {colors, radii, spacing} from '../../constants/theme';
import {formatClockTime} from '../../tools/posts/dates';
import {collapseWhitespace, getPostBadge} from '../../tools/posts/entries';
import SourceMark from '../Assistant/SourceMark';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import StatusBadge from '../common/StatusBadge';
import VideoThumbnail from './VideoThumbnail';

const PostStatus = ({post, hasTime}) => {
  const platforms = post.deliveries.map(({platform}) => PLATFORMS[platform]);
  const time = formatClockTime(post.scheduledAt);
  return (
    <>
      <View
        role="img"
        aria-label={[time, ...platforms.map(({name}) => name)].join(', ')}
        style={styles.details}>
        {hasTime && (
          <AppText variant="detail" color="textMuted" isTabular>
            {time}
          </AppText>
        )}
        {platforms.map(({icon}) => (
          <Icon key={icon} name={icon} size={14} color="textMuted" />
        ))}
      </View>
      <StatusBadge {...getPostBadge(post)} />
    </>
  );
};

const IdeaStatus = ({idea}) => (
  <>
    <AppText variant="detail" color="textMuted">
      {idea.shootId ? 'Idea · shoot started' : 'Idea · not filmed yet'}
    </AppText>
    <SourceMark item={idea} />
  </>
);

/** The agenda's axis shows the time, so `isInAgenda` puts the caption or summary in its place. */
const EntrySummary = ({entry: {title, post, idea}, isInAgenda}) => {
  const description = post ? post.caption : idea.summary;
  return (
    <View style={styles.summary}>
      {post ? (
        <VideoThumbnail
          render={post.render}
          style={isInAgenda && styles.agendaThumbnail}
        />
      ) : (
        <View style={styles.ideaIcon}>
          <Icon name="bulb-outline" color="warning" />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {isInAgenda && Boolean(description) && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {collapseWhitespace(description)}
          </AppText>
        )}
        {post ? (
          <PostStatus post={post} hasTime={!isInAgenda} />
        ) : (
          <IdeaStatus idea={idea} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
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
    minHeight: 18,
  },
  agendaThumbnail: {width: 58, height: 103},
  ideaIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
});

export default EntrySummary;
