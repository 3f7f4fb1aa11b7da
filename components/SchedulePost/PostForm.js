import {useRef, useState} from 'react';
import {View} from 'react-native';

import {spacing} from '../../constants/theme';
import {createOfflineError} from '../../tools/api/errors';
import {useIsOnline} from '../../tools/connectivity';
import {formatCount} from '../../tools/format';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import ErrorNotice from '../common/ErrorNotice';
import ScrollBody from '../common/ScrollBody';
import AccountPicker from './AccountPicker';
import CaptionEditor from './CaptionEditor';
import ConsentNotes from './ConsentNotes';
import ScheduleFields from './ScheduleFields';
import TikTokOptions from './TikTokOptions';
import {usePostForm} from './usePostForm';
import VideoCard from './VideoCard';
import VideoList from './VideoList';
import YouTubeOptions from './YouTubeOptions';

const getSubmitTitle = (post, accountCount) => {
  if (post?.state === 'scheduled') {
    return 'Save changes';
  }
  return accountCount > 0
    ? `Schedule on ${formatCount(accountCount, 'account')}`
    : 'Schedule';
};

const DiscardSheet = ({prompt}) =>
  prompt && (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here hasn't been scheduled."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      {...prompt}
    />
  );

const PostForm = ({connections, initialRender, post, defaults}) => {
  const [render, setRender] = useState(initialRender);
  const [isChangingVideo, setIsChangingVideo] = useState(false);
  const isOnline = useIsOnline();
  const scrollRef = useRef(null);
  const fieldViews = useRef({});

  const registerField = name => ({
    collapsable: false,
    ref: view => {
      fieldViews.current[name] = view;
    },
  });
  const scrollToField = name =>
    fieldViews.current[name].measure((_x, y) =>
      scrollRef.current.scrollTo({y: y - spacing.lg}),
    );

  const form = usePostForm({
    connections,
    render,
    post,
    defaults,
    onInvalid: scrollToField,
  });
  const {values, targets, problems, isDrafting, changeValue} = form;
  // A choice that is still to be made is not an error until the owner submits.
  const submitProblems = form.isSubmitted ? problems : {};
  const accounts = Object.fromEntries(
    targets.map(({platform, account}) => [platform, account]),
  );
  const platforms = Object.keys(accounts);

  if (isChangingVideo) {
    return (
      <>
        <VideoList
          onSelect={selectedRender => {
            setRender(selectedRender);
            setIsChangingVideo(false);
          }}
        />
        <ActionBar>
          <Button
            title="Keep this video"
            variant="secondary"
            onPress={() => setIsChangingVideo(false)}
          />
        </ActionBar>
        <DiscardSheet prompt={form.discardPrompt} />
      </>
    );
  }
  return (
    <>
      <ScrollBody ref={scrollRef}>
        <VideoCard render={render} onChange={() => setIsChangingVideo(true)} />
        <View {...registerField('platforms')}>
          <AccountPicker
            connections={connections}
            render={render}
            selectedPlatforms={platforms}
            excludedPlatforms={values.excludedPlatforms}
            problem={submitProblems.platforms}
            onExcludedChange={value => changeValue('excludedPlatforms', value)}
          />
        </View>
        <View {...registerField('caption')}>
          <CaptionEditor
            values={values}
            targets={targets}
            shootId={render.shootId}
            isDrafting={isDrafting}
            problem={problems.caption}
            getValues={form.getValues}
            changeValue={changeValue}
          />
        </View>
        <View {...registerField('scheduledAt')}>
          <ScheduleFields
            value={values.scheduledAt}
            problem={problems.scheduledAt}
            onChange={value => changeValue('scheduledAt', value)}
          />
        </View>
        {accounts.tiktok && (
          <View {...registerField('tiktok')}>
            <TikTokOptions
              options={values.tiktok}
              account={accounts.tiktok}
              creatorQuery={form.creatorQuery}
              problem={submitProblems.tiktok}
              onChange={value => changeValue('tiktok', value)}
            />
          </View>
        )}
        {accounts.youtube && (
          <View {...registerField('youtube')}>
            <YouTubeOptions
              options={values.youtube}
              account={accounts.youtube}
              render={render}
              problem={submitProblems.youtube}
              onChange={value => changeValue('youtube', value)}
            />
          </View>
        )}
        <ConsentNotes
          platforms={platforms}
          isBrandedContent={values.tiktok.isBrandedContent}
        />
      </ScrollBody>
      <ActionBar>
        <ErrorNotice
          error={isOnline ? form.savePost.error : createOfflineError()}
        />
        <Button
          title={
            isDrafting
              ? 'Waiting for the caption…'
              : getSubmitTitle(post, targets.length)
          }
          isLoading={form.savePost.isPending}
          isDisabled={!isOnline || isDrafting}
          onPress={form.submitForm}
        />
      </ActionBar>
      <DiscardSheet prompt={form.discardPrompt} />
    </>
  );
};

export default PostForm;
