import {useConnections} from '../tools/api/connections';
import {useFinishedVideo, usePost} from '../tools/api/posts';
import {parseDayParam} from '../tools/posts/dates';
import QueryPlaceholder from './common/QueryPlaceholder';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';
import PostForm from './SchedulePost/PostForm';
import VideoList from './SchedulePost/VideoList';

const SKELETON_HEIGHTS = [140, 44, 150, 50];

const SchedulePostBody = ({postId, renderId, date, onSelectVideo}) => {
  const connectionsQuery = useConnections();
  const postQuery = usePost(postId);
  const post = postQuery.data;
  const videoQuery = useFinishedVideo(renderId ?? post?.render?.id);
  const awaitedQuery = [connectionsQuery, postQuery, videoQuery].find(
    query => query.isEnabled && !query.data,
  );

  if (awaitedQuery) {
    return (
      <ScrollBody>
        <QueryPlaceholder query={awaitedQuery} rowHeights={SKELETON_HEIGHTS} />
      </ScrollBody>
    );
  }
  if (!videoQuery.data) {
    return <VideoList onSelect={onSelectVideo} />;
  }
  return (
    <PostForm
      connections={connectionsQuery.data}
      initialRender={videoQuery.data}
      post={post}
      day={parseDayParam(date)}
    />
  );
};

/** Route params: `postId` edits or copies a post, `renderId` picks the video, and `date` the day. */
const SchedulePost = ({navigation, route: {params}}) => (
  <Screen>
    <TopBar title="Schedule post" />
    <SchedulePostBody
      {...params}
      onSelectVideo={({id}) => navigation.setParams({renderId: id})}
    />
  </Screen>
);

export default SchedulePost;
