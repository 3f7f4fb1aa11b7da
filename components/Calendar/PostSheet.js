import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useCancelPost, useDeletePost, usePost} from '../../tools/api/posts';
import {createPostEntry} from '../../tools/posts/entries';
import ConfirmSheet from '../common/ConfirmSheet';
import ErrorNotice from '../common/ErrorNotice';
import Sheet from '../common/Sheet';
import Skeleton from '../common/Skeleton';
import MoveEntrySheet from './MoveEntrySheet';
import PostDetails from './PostDetails';

const CONFIRMATION_BY_STEP = {
  cancel: {
    title: 'Cancel this post?',
    message:
      "It won't go to any account that doesn't have it yet. Your video and caption are kept.",
    confirmTitle: 'Cancel post',
  },
  remove: {
    title: 'Remove from the calendar?',
    message:
      'Your video is kept, and anything that is already live stays live.',
    confirmTitle: 'Remove',
  },
};

/** One post with its result on each account, and the actions that its state allows. */
const PostSheet = ({postId, initialPost, onClose}) => {
  const [step, setStep] = useState('details');
  const {data: post, error, refetch} = usePost(postId, initialPost);
  const mutationByStep = {cancel: useCancelPost(), remove: useDeletePost()};

  if (step === 'move') {
    return <MoveEntrySheet entry={createPostEntry(post)} onClose={onClose} />;
  }
  if (step in mutationByStep) {
    const mutation = mutationByStep[step];
    return (
      <ConfirmSheet
        {...CONFIRMATION_BY_STEP[step]}
        cancelTitle="Keep it"
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate({id: postId}, {onSuccess: onClose})}
        onClose={() => setStep('details')}
      />
    );
  }
  return (
    <Sheet title={post?.title ?? 'Post'} onClose={onClose}>
      {post && (
        <PostDetails post={post} onStepChange={setStep} onClose={onClose} />
      )}
      {!post && <ErrorNotice error={error} onRetry={() => refetch()} />}
      {!post && !error && <Skeleton style={styles.skeleton} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  skeleton: {height: 200},
});

export default PostSheet;
