import {useEffect} from 'react';
import {BackHandler, StyleSheet, View} from 'react-native';

import PortraitFrame from './common/PortraitFrame';
import SeekBar from './Preview/SeekBar';
import Stage from './Preview/Stage';
import StageMessage from './Preview/StageMessage';
import TransportBar from './Preview/TransportBar';

/**
 * Plays `timeline`, which may be null, in the free space of its parent. `actions` are extra
 * buttons for the transport bar. Full screen always has the seek bar, and the parent hides its
 * other content.
 */
const Preview = ({
  playback,
  timeline,
  assets,
  brand,
  hasSeekBar,
  isFullScreen,
  onToggleFullScreen,
  actions,
}) => {
  const frameCount = timeline?.frameCount ?? 0;

  useEffect(() => {
    if (isFullScreen) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onToggleFullScreen();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isFullScreen, onToggleFullScreen]);

  return (
    <View style={styles.container}>
      <PortraitFrame>
        {timeline ? (
          <Stage
            playback={playback}
            timeline={timeline}
            assets={assets}
            logo={brand.logo}
          />
        ) : (
          <StageMessage icon="film-outline" message="Nothing to play" />
        )}
      </PortraitFrame>
      {(hasSeekBar || isFullScreen) && (
        <SeekBar playback={playback} frameCount={frameCount} />
      )}
      <TransportBar
        playback={playback}
        frameCount={frameCount}
        isFullScreen={isFullScreen}
        onToggleFullScreen={onToggleFullScreen}
        actions={!isFullScreen && actions}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
});

export default Preview;
