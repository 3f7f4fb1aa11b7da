import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useStartConnection} from '../../tools/api/connections';
import {useRetryPost} from '../../tools/api/posts';
import {formatDateTime} from '../../tools/posts/dates';
import {collapseWhitespace, isReconnectNeeded} from '../../tools/posts/entries';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import DeliveryRow from './DeliveryRow';
import VideoThumbnail from './VideoThumbnail';

/** `onStepChange` takes 'move', 'cancel' or 'remove'. */
const PostDetails = ({post, onStepChange, onClose}) => {
  const navigation = useNavigation();
  const retryPost = useRetryPost();
  const startConnection = useStartConnection();
  const {state, deliveries} = post;
  const isPending = state === 'scheduled' || state === 'publishing';
  const isRetryable = deliveries.some(delivery => delivery.isRetryable);
  // A copy of a post that can still be retried could publish it twice.
  const isCopyable =
    !isPending && !isRetryable && !deliveries.some(isReconnectNeeded);

  const openForm = () => {
    onClose();
    navigation.navigate('SchedulePost', {postId: post.id});
  };

  return (
    <>
      <View style={styles.row}>
        <VideoThumbnail render={post.render} />
        <View style={styles.column}>
          <AppText variant="bodyStrong">
            {formatDateTime(post.scheduledAt)}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={3}>
            {collapseWhitespace(post.caption)}
          </AppText>
        </View>
      </View>
      <View style={styles.deliveries}>
        {deliveries.map(delivery => (
          <DeliveryRow
            key={delivery.platform}
            delivery={delivery}
            onReconnect={() =>
              startConnection.mutate(delivery.platform, {onSuccess: onClose})
            }
          />
        ))}
      </View>
      <ErrorNotice error={retryPost.error ?? startConnection.error} />
      {isRetryable && (
        <Button
          title="Retry now"
          icon="refresh"
          isLoading={retryPost.isPending}
          onPress={() => retryPost.mutate({id: post.id})}
        />
      )}
      {state === 'scheduled' && (
        <View style={styles.row}>
          <Button
            title="Edit"
            icon="create-outline"
            onPress={openForm}
            style={styles.column}
          />
          <Button
            title="Move"
            icon="calendar-outline"
            variant="secondary"
            onPress={() => onStepChange('move')}
            style={styles.column}
          />
        </View>
      )}
      {deliveries.some(delivery => delivery.isCancellable) && (
        <Button
          title="Cancel post"
          variant="danger"
          onPress={() => onStepChange('cancel')}
        />
      )}
      {isCopyable && post.render && (
        <Button title="Schedule again" variant="secondary" onPress={openForm} />
      )}
      {!isPending && (
        <Button
          title="Remove from calendar"
          variant="plain"
          onPress={() => onStepChange('remove')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  column: {flex: 1},
  deliveries: {gap: spacing.sm},
});

export default PostDetails;
