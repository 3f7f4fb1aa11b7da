import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {applyOpacity, colors, spacing} from '../../constants/theme';
import {getErrorMessage} from '../../tools/api/errors';
import {useDismissPostFailures, useFailedPosts} from '../../tools/api/posts';
import {isOutcomeUnknown, listDeliveries} from '../../tools/posts/entries';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import PostSheet from './PostSheet';

const describeFailure = post => {
  const failures = listDeliveries(post, 'failed');
  const names = failures
    .map(({platform}) => PLATFORMS[platform].name)
    .join(', ');
  if (failures.every(delivery => delivery.isRetryable)) {
    return `Ready to retry on ${names}`;
  }
  return failures.some(isOutcomeUnknown)
    ? `Check your post on ${names}`
    : `Didn't post to ${names}`;
};

/** Shows the newest failed post until it is retried or dismissed, and otherwise nothing. */
const FailedPostNotice = ({style}) => {
  const [post, ...otherPosts] = useFailedPosts().data ?? [];
  const dismissFailures = useDismissPostFailures();
  const {showToast} = useToast();
  // Kept apart from `post`, so that the sheet stays open through a retry.
  const [openPost, setOpenPost] = useState(null);

  const dismissNotice = () =>
    dismissFailures.mutate(
      {id: post.id},
      {onError: error => showToast(getErrorMessage(error))},
    );

  return (
    <>
      {post && (
        <Card style={[styles.card, style]}>
          <Touchable onPress={() => setOpenPost(post)} style={styles.summary}>
            <Icon name="alert-circle-outline" color="danger" />
            <View style={styles.text}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {describeFailure(post)}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={1}>
                {otherPosts.length > 0
                  ? `1 of ${otherPosts.length + 1} · ${post.title}`
                  : post.title}
              </AppText>
            </View>
          </Touchable>
          <IconButton
            icon="close"
            size={20}
            color="textSecondary"
            label="Dismiss notice"
            isDisabled={dismissFailures.isPending}
            onPress={dismissNotice}
          />
        </Card>
      )}
      {openPost && (
        <PostSheet
          postId={openPost.id}
          initialPost={openPost}
          onClose={() => setOpenPost(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    borderColor: applyOpacity(colors.danger, 0.4),
    backgroundColor: applyOpacity(colors.danger, 0.09),
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});

export default FailedPostNotice;
