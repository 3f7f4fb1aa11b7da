import {useIsFocused} from '@react-navigation/native';
import {useEvent, useEventListener} from 'expo';
import {Image} from 'expo-image';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../constants/theme';
import ColorLayers from './ColorLayers';
import Icon from './Icon';
import Touchable from './Touchable';

const ActivePlayer = ({uri, posterSource, colorLayers}) => {
  // A refreshed signature in `uri` must not restart playback.
  const [initialUri] = useState(uri);
  const [hasStarted, setHasStarted] = useState(false);
  const player = useVideoPlayer(initialUri);
  const {isPlaying} = useEvent(player, 'playingChange', {isPlaying: false});
  const {status} = useEvent(player, 'statusChange', {status: player.status});
  const hasFailed = status === 'error';

  useEventListener(player, 'playToEnd', () => {
    player.pause();
    player.currentTime = 0;
    setHasStarted(false);
  });

  const startPlayback = async () => {
    if (hasFailed) {
      await player.replaceAsync(uri);
    }
    setHasStarted(true);
    player.play();
  };

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        surfaceType="textureView"
        playsInline
        style={styles.video}
      />
      {posterSource && !hasStarted && (
        <Image
          source={posterSource}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <ColorLayers layers={colorLayers} />
      <Touchable
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? () => player.pause() : startPlayback}
        style={[StyleSheet.absoluteFill, styles.centered]}>
        {!isPlaying && (
          <View style={[styles.playButton, styles.centered]}>
            <Icon name={hasFailed ? 'refresh' : 'play'} size={28} />
          </View>
        )}
      </Touchable>
    </>
  );
};

/**
 * Plays one file and fills its parent. The player is released while another screen
 * is in front, because on iOS a live player can silence the camera's microphone.
 */
const ClipPlayer = props => useIsFocused() && <ActivePlayer {...props} />;

const styles = StyleSheet.create({
  video: {width: '100%', height: '100%'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  playButton: {
    width: 60,
    height: 60,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});

export default ClipPlayer;
