import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getImageSource} from '../../tools/api/assets';
import {formatFileSize, FRAME_SIZE_LABEL} from '../../tools/editing/labels';
import {formatDuration} from '../../tools/format';
import {getShootTitle} from '../../tools/shoots/labels';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import ClipPlayer from '../common/ClipPlayer';
import PortraitFrame from '../common/PortraitFrame';
import TopBar from '../common/TopBar';
import PendingFootageHint from '../Editor/PendingFootageHint';
import TopBarButton from '../Editor/TopBarButton';
import BlurredThumbnail from './BlurredThumbnail';
import CoverPicker from './CoverPicker';
import ExportStatus from './ExportStatus';
import SaveButtons from './SaveButtons';
import StartExportButton from './StartExportButton';

const FinishedVideo = ({
  shoot,
  composition,
  render,
  exporter,
  onCoverChange,
}) => {
  const navigation = useNavigation();
  const [isPickingCover, setIsPickingCover] = useState(false);
  const {hasUnexportedChanges} = exporter;

  if (isPickingCover) {
    return (
      <CoverPicker
        render={render}
        onChange={onCoverChange}
        onClose={() => setIsPickingCover(false)}
      />
    );
  }
  return (
    <>
      <TopBar title="Export">
        <TopBarButton
          title="Cover"
          icon="image-outline"
          onPress={() => setIsPickingCover(true)}
        />
      </TopBar>
      <PortraitFrame>
        <BlurredThumbnail composition={composition} />
        <View style={StyleSheet.absoluteFill}>
          <ClipPlayer
            uri={render.videoUrl}
            posterSource={getImageSource(render.coverUrl)}
          />
        </View>
      </PortraitFrame>
      {hasUnexportedChanges ? (
        <ExportStatus
          icon="time"
          iconColor="warning"
          title="Your last export"
          detail="It doesn't have your latest changes."
        />
      ) : (
        <ExportStatus
          icon="checkmark-circle"
          iconColor="success"
          title="Your video is ready"
          detail={[
            formatDuration(render.durationMs),
            FRAME_SIZE_LABEL,
            formatFileSize(render.sizeBytes),
          ].join(' · ')}
        />
      )}
      <ActionBar>
        <PendingFootageHint shoot={shoot} />
        {hasUnexportedChanges && (
          <StartExportButton
            exporter={exporter}
            title="Export again"
            icon="flash"
          />
        )}
        <Button
          title="Schedule"
          icon="calendar-outline"
          variant={hasUnexportedChanges ? 'secondary' : 'primary'}
          onPress={() =>
            navigation.navigate('SchedulePost', {renderId: render.id})
          }
        />
        <SaveButtons renderId={render.id} title={getShootTitle(shoot)} />
      </ActionBar>
    </>
  );
};

export default FinishedVideo;
