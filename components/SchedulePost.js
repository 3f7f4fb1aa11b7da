import {useState} from 'react';

import {useConnections} from '../tools/api/connections';
import {useFinishedVideo, usePost} from '../tools/api/posts';
import {parseDayParam, toDay} from '../tools/posts/dates';
import {usePostDefaults} from '../tools/posts/usePostDefaults';
import QueryPlaceholder from './common/QueryPlaceholder';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';
import PostForm from './SchedulePost/PostForm';
import VideoList from './SchedulePost/VideoList';

const SKELETON_HEIGHTS = [140, 44, 150, 50];

const FormPlaceholder = ({query = {}}) => (
  <ScrollBody>
    <QueryPlaceholder query={query} rowHeights={SKELETON_HEIGHTS} />
  </ScrollBody>
);

const getRequestedDay = (post, date) => {
  if (post?.state === 'scheduled') {
    return toDay(post.scheduledAt);
  }
  return date ? parseDayParam(date) : undefined;
};

const PostFormLoader = ({connections, render, post, date}) => {
  const defaults = usePostDefaults(render.shootId, getRequestedDay(post, date));
  if (!defaults) {
    return <FormPlaceholder />;
  }
  return (
    <PostForm
      connections={connections}
      initialRender={render}
      post={post}
      defaults={defaults}
    />
  );
};

const SchedulePostBody = ({postId, renderId, date}) => {
  const [selectedRender, setSelectedRender] = useState(null);
  const connectionsQuery = useConnections();
  const postQuery = usePost(postId);
  const post = postQuery.data;
  const videoQuery = useFinishedVideo(renderId ?? post?.render?.id);
  const render = selectedRender ?? videoQuery.data;
  const awaitedQuery = [connectionsQuery, postQuery, videoQuery].find(
    query => query.isEnabled && !query.data,
  );

  if (awaitedQuery) {
    return <FormPlaceholder query={awaitedQuery} />;
  }
  if (!render) {
    return <VideoList onSelect={setSelectedRender} />;
  }
  return (
    <PostFormLoader
      connections={connectionsQuery.data}
      render={render}
      post={post}
      date={date}
    />
  );
};

/** Route params: `postId` edits or copies a post, `renderId` picks the video, and `date` the day. */
const SchedulePost = ({route: {params}}) => (
  <Screen>
    <TopBar title="Schedule post" />
    <SchedulePostBody {...params} />
  </Screen>
);

export default SchedulePost;
