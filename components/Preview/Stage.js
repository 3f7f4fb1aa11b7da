import {useMemo, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {colors} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {useIsOnline} from '../../tools/connectivity';
import {getLogoSources} from '../../tools/editing/imageSources';
import {listSegments} from '../../tools/playback/segments';
import {useProxies} from '../../tools/playback/useProxies';
import {containsFrame} from '../../tools/timeline/frames';
import {
  getLastChangeFrame,
  getVisibleGraphics,
} from '../../tools/timeline/graphics/elements';
import FootageLayer from './FootageLayer';
import FrameGraphics from './FrameGraphics';
import StageMessage from './StageMessage';
import {usePlaybackState} from './usePreviewPlayback';
import ZoomView from './ZoomView';

// Layout rounds each edge, so a picture scaled by the width alone can fall a pixel short.
const getCoveringWidth = ({width, height}) =>
  Math.max(width, (height * FRAME_WIDTH) / FRAME_HEIGHT);

const GraphicsLayer = ({playback, graphics, logo, width}) => {
  const frame = usePlaybackState(playback, state =>
    getLastChangeFrame(graphics, state.frame),
  );
  return (
    <FrameGraphics
      graphics={getVisibleGraphics(graphics, frame)}
      imageUris={getLogoSources(logo)}
      width={width}
    />
  );
};

const LoadingMessage = ({hasFailed, onRetry}) => {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <StageMessage
        icon="cloud-offline-outline"
        message="Connect to load the preview"
      />
    );
  }
  return hasFailed ? (
    <StageMessage
      icon="alert-circle-outline"
      message="The preview didn't load"
      onRetry={onRetry}
    />
  ) : (
    <StageMessage message="Preparing preview" />
  );
};

/** Draws `timeline` at the playhead, filling a 9:16 parent. */
const Stage = ({playback, timeline, assets, logo}) => {
  const [width, setWidth] = useState(0);
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const segments = useMemo(
    () => listSegments(timeline, assets),
    [timeline, assets],
  );
  const allSegments = [...segments.main, ...segments.broll];
  const {uris, hasFailed, retryDownloads} = useProxies([
    ...new Set(allSegments.map(segment => segment.asset)),
  ]);
  const uncachedSegments = allSegments.filter(
    segment => !uris[segment.assetId],
  );
  const isLoading = usePlaybackState(playback, ({frame}) =>
    uncachedSegments.some(segment => containsFrame(segment, frame)),
  );

  if (hasPlayerFailed) {
    const retryPlayers = () => {
      retryDownloads();
      setHasPlayerFailed(false);
    };
    return (
      <StageMessage
        icon="alert-circle-outline"
        message="The preview couldn't play"
        onRetry={retryPlayers}
      />
    );
  }

  const scale = width / FRAME_WIDTH;
  const handlePlayerError = () => {
    playback.pause();
    setHasPlayerFailed(true);
  };
  const layerProps = {playback, uris, scale, onError: handlePlayerError};
  return (
    <>
      {/* Screen readers use the Play button instead. */}
      <Pressable
        aria-hidden
        testID="preview-stage"
        onPress={playback.togglePlaying}
        onLayout={({nativeEvent}) =>
          setWidth(getCoveringWidth(nativeEvent.layout))
        }
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: timeline.backgroundColor},
        ]}>
        <View style={[StyleSheet.absoluteFill, styles.layers]}>
          <ZoomView playback={playback} zooms={timeline.zooms} scale={scale}>
            <FootageLayer
              track={playback.mainTrack}
              segments={segments.main}
              {...layerProps}
            />
          </ZoomView>
          <FootageLayer
            track={playback.brollTrack}
            segments={segments.broll}
            isBroll
            {...layerProps}
          />
          <GraphicsLayer
            playback={playback}
            graphics={timeline.graphics}
            logo={logo}
            width={width}
          />
        </View>
      </Pressable>
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <LoadingMessage hasFailed={hasFailed} onRetry={retryDownloads} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  layers: {pointerEvents: 'none'},
  scrim: {backgroundColor: colors.scrim},
});

export default Stage;
