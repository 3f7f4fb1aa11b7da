import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useTikTokCreator} from '../../tools/api/connections';
import {useSavePost} from '../../tools/api/posts';
import {formatDateTime, toDay} from '../../tools/posts/dates';
import {
  createFormValues,
  createPostRequest,
  findFormProblems,
  listTargets,
} from '../../tools/posts/postForm';
import {useToast} from '../../tools/ToastContext';

/** `onInvalid` receives the name of the first field that stops a submission. */
export const usePostForm = ({connections, render, post, day, onInvalid}) => {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const savePost = useSavePost();
  // One id for every submission, so that a repeat after a timeout makes no second post.
  const [postId] = useState(() => (post?.isEditable ? post.id : randomUUID()));
  const [defaultValues] = useState(() =>
    createFormValues({connections, post, day, now: new Date()}),
  );
  const [leaveAction, setLeaveAction] = useState(null);
  const {control, formState, getValues, setValue, handleSubmit} = useForm({
    defaultValues,
  });
  const values = useWatch({control});
  const targets = listTargets(values.platforms, connections, render);
  const creatorQuery = useTikTokCreator(
    targets.find(({platform}) => platform === 'tiktok')?.account.id,
  );
  const creator = creatorQuery.isSuccess ? creatorQuery.data : undefined;
  const findProblems = () =>
    findFormProblems(values, {targets, render, creator, post, now: new Date()});

  usePreventRemove(formState.isDirty && !savePost.isSuccess, ({data}) =>
    setLeaveAction(data.action),
  );

  const savedTime = savePost.data?.scheduledAt;
  useEffect(() => {
    if (savedTime) {
      showToast(`Scheduled for ${formatDateTime(savedTime)}`);
      navigation.popTo('Tabs', {
        screen: 'Calendar',
        params: {date: toDay(savedTime)},
      });
    }
  }, [savedTime, navigation, showToast]);

  const submitForm = handleSubmit(() => {
    const [invalidField] = Object.keys(findProblems());
    if (invalidField) {
      onInvalid(invalidField);
    } else {
      savePost.mutate({
        id: postId,
        body: createPostRequest(values, targets, render),
      });
    }
  });

  return {
    values,
    targets,
    creatorQuery,
    problems: findProblems(),
    isSubmitted: formState.submitCount > 0,
    getValues,
    changeValue: (name, value, options) =>
      setValue(name, value, {shouldDirty: true, ...options}),
    submitForm,
    savePost,
    discardPrompt: leaveAction && {
      onConfirm: () => navigation.dispatch(leaveAction),
      onClose: () => setLeaveAction(null),
    },
  };
};
