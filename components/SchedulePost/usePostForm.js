import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useTikTokCreator} from '../../tools/api/connections';
import {useSavePost} from '../../tools/api/posts';
import {formatDateTime, toDay} from '../../tools/posts/dates';
import {
  createFormValues,
  createLastPost,
  createPostRequest,
  findFormProblems,
  listTargets,
} from '../../tools/posts/postForm';
import {useLastPost} from '../../tools/posts/usePostDefaults';
import {useToast} from '../../tools/ToastContext';
import {useCaptionDraft} from '../../tools/writing/useCaptionDraft';

/** `onInvalid` receives the name of the first field that stops a submission. */
export const usePostForm = ({
  connections,
  render,
  post,
  defaults,
  onInvalid,
}) => {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const savePost = useSavePost();
  const {setLastPost} = useLastPost();
  // One id for every submission, so that a repeat after a timeout makes no second post.
  const [postId] = useState(() => (post?.isEditable ? post.id : randomUUID()));
  const [defaultValues] = useState(() =>
    createFormValues({connections, post, ...defaults, now: new Date()}),
  );
  const [leaveAction, setLeaveAction] = useState(null);
  const {control, formState, getValues, setValue, handleSubmit} = useForm({
    defaultValues,
  });
  const formValues = useWatch({control});
  const hasOwnCaption = formValues.caption !== null;
  const draftQuery = useCaptionDraft(render.shootId, !hasOwnCaption);
  const values = {
    ...formValues,
    caption: formValues.caption ?? draftQuery.data ?? '',
  };
  const targets = listTargets(values.excludedPlatforms, connections, render);
  const creatorQuery = useTikTokCreator(
    targets.find(({platform}) => platform === 'tiktok')?.account.id,
  );
  const creator = creatorQuery.isSuccess ? creatorQuery.data : undefined;
  const findProblems = () =>
    findFormProblems(values, {targets, render, creator, post, now: new Date()});

  usePreventRemove(formState.isDirty && !savePost.isSuccess, ({data}) =>
    setLeaveAction(data.action),
  );

  const finishScheduling = useEffectEvent(({scheduledAt}) => {
    if (!post) {
      setLastPost(createLastPost(values, connections, new Date()));
    }
    showToast(`Scheduled for ${formatDateTime(scheduledAt)}`);
    navigation.popTo('Tabs', {
      screen: 'Calendar',
      params: {date: toDay(scheduledAt)},
    });
  });

  // An effect runs after usePreventRemove has released the screen, and a mutation callback does not.
  useEffect(() => {
    if (savePost.data) {
      finishScheduling(savePost.data);
    }
  }, [savePost.data]);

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
    isDrafting: !hasOwnCaption && draftQuery.isLoading,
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
