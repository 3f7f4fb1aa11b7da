import {StyleSheet, View} from 'react-native';

import {applyOpacity, colors} from '../../../constants/theme';
import {formatSeconds} from '../../../tools/editing/labels';
import {hasOverlap} from '../../../tools/timeline/frames';
import Touchable from '../../common/Touchable';
import {getRangeStyle} from './geometry';
import SelectedRange from './SelectedRange';
import {TRACK_RADIUS, trackStyles} from './trackStyles';

/** The track of zooms or b-roll above the main footage. `onDrop(part, range)` ends a drag. */
const RangeTrack = ({
  name,
  ranges,
  selection: {selectedRange, revealRange},
  renderContent,
  underlay,
  overlay,
  visibleRange,
  scrubGesture,
  onDrop,
}) => {
  const getLabel = ({startFrame, frameCount}) =>
    `${name} from ${formatSeconds(startFrame)} to ${formatSeconds(startFrame + frameCount)}`;
  // Shorter ranges lie on top, so that a covered one stays reachable.
  const unselectedRanges = ranges
    .filter(range => range !== selectedRange && hasOverlap(range, visibleRange))
    .sort((first, second) => second.frameCount - first.frameCount);

  return (
    <View style={[trackStyles.track, styles.track]}>
      {underlay}
      {unselectedRanges.map(range => (
        <Touchable
          key={range.id}
          label={getLabel(range)}
          onPress={() => revealRange(range)}
          style={[trackStyles.range, getRangeStyle(range)]}>
          <View style={trackStyles.content}>
            {renderContent(range, visibleRange)}
          </View>
        </Touchable>
      ))}
      {selectedRange && (
        <SelectedRange
          key={selectedRange.id}
          range={selectedRange}
          label={getLabel(selectedRange)}
          scrubGesture={scrubGesture}
          onDrop={onDrop}>
          {renderContent(selectedRange, visibleRange)}
        </SelectedRange>
      )}
      {overlay}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: TRACK_RADIUS,
    backgroundColor: applyOpacity(colors.text, 0.04),
  },
});

export default RangeTrack;
