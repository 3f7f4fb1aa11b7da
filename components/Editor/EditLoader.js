import {useNavigation} from '@react-navigation/native';

import {countPendingAssets} from '../../tools/editing/footageStatus';
import {useEditSources} from '../../tools/editing/useEditSources';
import {isEditSupported} from '../../tools/timeline/edit';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import TopBar from '../common/TopBar';
import ConflictChooser from './ConflictChooser';
import EditorSkeleton from './EditorSkeleton';

/** Renders `Content` with {shoot, transcript, record}, or the loading, error or conflict state. */
const EditLoader = ({shootId, title, Content}) => {
  const navigation = useNavigation();
  const {shoot, transcript, record, query} = useEditSources(shootId);
  const renderState = state => (
    <>
      <TopBar title={title} />
      {state}
    </>
  );

  if (shoot && !shoot.assets.some(asset => asset.isUsable)) {
    return renderState(
      countPendingAssets(shoot) > 0 ? (
        <EditorSkeleton message="Your first cut appears here as soon as your footage is uploaded and ready." />
      ) : (
        <EmptyState
          icon="film-outline"
          title="No footage yet"
          message="Record a take or import a clip, and your first cut appears here."
          action={{
            title: 'Open shoot plan',
            onPress: () => navigation.popTo('ShootPlan', {shootId}),
          }}
        />
      ),
    );
  }
  if (!shoot || !transcript || !record) {
    return renderState(
      query.error ? <ErrorState query={query} /> : <EditorSkeleton />,
    );
  }
  const edits = [record.content, record.conflictingCopy?.content];
  if (!edits.filter(Boolean).every(isEditSupported)) {
    return renderState(
      <EmptyState
        icon="arrow-up-circle-outline"
        title="Update Takelark"
        message="This video was edited in a newer version of the app. Update to open it."
      />,
    );
  }
  const Body = record.conflictingCopy ? ConflictChooser : Content;
  return (
    <Body key={shootId} shoot={shoot} transcript={transcript} record={record} />
  );
};

export default EditLoader;
