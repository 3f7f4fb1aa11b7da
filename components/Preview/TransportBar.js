import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatFrames} from '../../tools/editing/labels';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import {usePlaybackState} from './usePreviewPlayback';

const TimeLabel = ({playback, frameCount}) => {
  // The last frame starts just before the end, which could round to an earlier second.
  const elapsed = usePlaybackState(playback, ({frame}) =>
    formatFrames(frame === frameCount - 1 ? frameCount : frame),
  );
  return (
    <AppText
      testID="preview-time"
      variant="detail"
      color="textMuted"
      isTabular
      numberOfLines={1}
      style={styles.time}>
      <AppText variant="detailStrong" isTabular>
        {elapsed}
      </AppText>
      {` / ${formatFrames(frameCount)}`}
    </AppText>
  );
};

const TransportBar = ({
  playback,
  frameCount,
  isFullScreen,
  onToggleFullScreen,
  actions,
}) => {
  const isPlaying = usePlaybackState(playback, state => state.isPlaying);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <TimeLabel playback={playback} frameCount={frameCount} />
      </View>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        isDisabled={frameCount === 0}
        onPress={playback.togglePlaying}
      />
      <View style={[styles.side, styles.actions]}>
        {actions}
        <IconButton
          icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          size={20}
          onPress={onToggleFullScreen}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: spacing.xs},
  side: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  actions: {justifyContent: 'flex-end'},
  time: {flexShrink: 1, marginLeft: spacing.md},
});

export default TransportBar;
