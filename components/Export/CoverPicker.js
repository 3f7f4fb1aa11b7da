import {usePreventRemove} from '@react-navigation/native';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {FRAME_RATE} from '../../constants/video';
import {useSetRenderCover} from '../../tools/api/renders';
import {convertMsToFrames} from '../../tools/timeline/frames';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import PortraitFrame from '../common/PortraitFrame';
import TopBar from '../common/TopBar';
import ValueSlider from '../common/ValueSlider';
import ExportStatus from './ExportStatus';

const CoverPicker = ({render, onChange, onClose}) => {
  // A refreshed signature in the URL must not reload the video.
  const [videoUrl] = useState(render.videoUrl);
  const [frame, setFrame] = useState(render.coverFrame);
  const player = useVideoPlayer(videoUrl);
  const setCover = useSetRenderCover(render.id);

  // Android Back and the iOS edge swipe close the picker, not the screen.
  usePreventRemove(true, onClose);

  useEffect(() => {
    // The middle of the frame, so that rounding cannot select its neighbour.
    player.currentTime = (frame + 0.5) / FRAME_RATE;
  }, [player, frame]);

  const saveCover = () =>
    setCover.mutate(frame, {
      onSuccess: () => {
        onChange(frame);
        onClose();
      },
    });

  return (
    <>
      <TopBar title="Cover" isModal onBack={onClose} />
      <PortraitFrame>
        <VideoView
          player={player}
          nativeControls={false}
          surfaceType="textureView"
          playsInline
          style={styles.video}
        />
      </PortraitFrame>
      <ExportStatus
        title="Pick a cover"
        detail="The picture people see before they press play."
      />
      <ActionBar>
        <ValueSlider
          label="Cover frame"
          value={frame}
          minimumValue={0}
          maximumValue={convertMsToFrames(render.durationMs) - 1}
          step={1}
          onValueChange={setFrame}
        />
        <ErrorNotice error={setCover.error} />
        <Button
          title="Use this frame"
          isLoading={setCover.isPending}
          onPress={saveCover}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  video: {width: '100%', height: '100%'},
});

export default CoverPicker;
