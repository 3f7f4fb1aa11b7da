import {randomUUID} from 'expo-crypto';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {sizes, spacing} from '../../constants/theme';
import {
  addBroll,
  removeBroll,
  trimBrollStart,
  updateBroll,
} from '../../tools/timeline/broll';
import IconButton from '../common/IconButton';
import ClipTray from './BrollTab/ClipTray';
import DropMarker from './BrollTab/DropMarker';
import ScaleSlider from './BrollTab/ScaleSlider';
import TimingControls from './BrollTab/TimingControls';
import {useEditor} from './EditorContext';
import Filmstrip from './Filmstrip';
import Thumbnails from './Filmstrip/Thumbnails';
import {useRangeSelection} from './Filmstrip/useRangeSelection';
import Hint from './Hint';
import SelectionRow from './SelectionRow';

const renderThumbnails = (broll, visibleRange) => (
  <Thumbnails footage={broll} visibleRange={visibleRange} />
);

const BrollTab = ({shoot, composition}) => {
  const {playback, applyChange} = useEditor();
  const selection = useRangeSelection(composition.broll);
  const [isTimingOpen, setIsTimingOpen] = useState(false);
  // Where the clip dragged from the tray would land, or null.
  const dropFrame = useSharedValue(null);
  const broll = selection.selectedRange;

  const addClip = (assetId, startFrame) => {
    const id = randomUUID();
    impactAsync(ImpactFeedbackStyle.Medium);
    applyChange(current => addBroll(current, {id, assetId, startFrame}));
    selection.selectRange(id);
    playback.seek(startFrame);
  };
  const changeBroll = (operation, argument) => {
    selection.selectRange(broll.id);
    applyChange(current => operation(current, broll.id, argument));
  };
  const dropRange = (part, range) =>
    part === 'start'
      ? changeBroll(trimBrollStart, range.startFrame)
      : changeBroll(updateBroll, range);
  const revealBroll = () => selection.revealRange(broll);

  return (
    <>
      <Filmstrip
        composition={composition}
        rangeTrack={{
          name: 'B-roll',
          ranges: composition.broll,
          selection,
          renderContent: renderThumbnails,
          overlay: <DropMarker dropFrame={dropFrame} />,
          onDrop: dropRange,
        }}
      />
      <View style={styles.controls}>
        {broll ? (
          <SelectionRow
            removeLabel="Remove b-roll"
            onRemove={() =>
              applyChange(({edit}) => removeBroll(edit, broll.id))
            }>
            <ScaleSlider broll={broll} onSlidingStart={revealBroll} />
            <IconButton
              icon={isTimingOpen ? 'timer' : 'timer-outline'}
              label="Timing"
              aria-expanded={isTimingOpen}
              size={22}
              color={isTimingOpen ? 'accentText' : 'text'}
              onPress={() => setIsTimingOpen(!isTimingOpen)}
            />
          </SelectionRow>
        ) : (
          <Hint
            text={
              composition.broll.length > 0
                ? 'Tap b-roll on the timeline to adjust it.'
                : 'B-roll plays over your voice, without its sound.'
            }
          />
        )}
      </View>
      {broll && isTimingOpen ? (
        <TimingControls
          broll={broll}
          onChange={changes => changeBroll(updateBroll, changes)}
          onSlidingStart={revealBroll}
        />
      ) : (
        <ClipTray
          shoot={shoot}
          frameCount={composition.frameCount}
          dropFrame={dropFrame}
          onAdd={addClip}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});

export default BrollTab;
