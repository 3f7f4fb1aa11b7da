import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect, useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';

import FootageView from './FootageView';
import {usePlaybackState} from './usePreviewPlayback';

const SlotPlayer = ({playback, track, slotIndex, uri, isMuted, onError}) => {
  const isScrubbing = usePlaybackState(playback, state => state.isScrubbing);
  const player = useVideoPlayer(uri, newPlayer => {
    newPlayer.muted = isMuted;
  });

  // A layout effect, so that the track lets go of the player before expo-video releases it.
  useLayoutEffect(
    () => track.attachPlayer(slotIndex, player),
    [track, slotIndex, player],
  );

  useEffect(() => {
    player.scrubbingModeOptions = {scrubbingModeEnabled: isScrubbing};
    // This also catches a player that loaded before the listener below was added.
    playback.requestTick();
  }, [playback, player, isScrubbing]);

  useEventListener(player, 'statusChange', ({status}) =>
    status === 'error' ? onError() : playback.requestTick(),
  );

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="fill"
      // On Android, only a TextureView follows opacity, clipping and transforms.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
};

/** One of a track's two players. It stays mounted, and invisible, while it waits for its segment. */
const VideoSlot = ({uris, scale, ...playerProps}) => {
  const {playback, track, slotIndex} = playerProps;
  const segment = usePlaybackState(playback, () => track.getSegment(slotIndex));
  const isVisible = usePlaybackState(playback, ({frame}) =>
    track.isSlotVisible(slotIndex, frame),
  );
  const uri = uris[segment?.assetId];
  return uri ? (
    <FootageView segment={segment} scale={scale} isVisible={isVisible}>
      <SlotPlayer key={uri} uri={uri} {...playerProps} />
    </FootageView>
  ) : null;
};

const styles = StyleSheet.create({
  video: {width: '100%', height: '100%'},
});

export default VideoSlot;
