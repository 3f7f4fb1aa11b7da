import {StyleSheet, View} from 'react-native';

import {FRAME_RATE} from '../../../constants/video';
import {formatFrames} from '../../../tools/editing/labels';
import AppText from '../../common/AppText';
import {listVisibleOffsets, POINTS_PER_FRAME} from './geometry';

const LABEL_WIDTH = FRAME_RATE * POINTS_PER_FRAME;
const LABEL_INTERVAL_FRAMES = 2 * FRAME_RATE;

const Ruler = ({frameCount, visibleRange}) => (
  <View aria-hidden style={styles.ruler}>
    {listVisibleOffsets(
      {startFrame: 0, frameCount},
      FRAME_RATE,
      visibleRange,
    ).map(frame => (
      <AppText
        key={frame}
        variant="caption"
        color="textMuted"
        allowFontScaling={false}
        isCentered
        isTabular
        style={[
          styles.label,
          {left: frame * POINTS_PER_FRAME - LABEL_WIDTH / 2},
        ]}>
        {frame % LABEL_INTERVAL_FRAMES === 0 ? formatFrames(frame) : '·'}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  ruler: {height: 16},
  label: {position: 'absolute', width: LABEL_WIDTH},
});

export default Ruler;
