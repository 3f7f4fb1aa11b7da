import {randomUUID} from 'expo-crypto';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../constants/theme';
import {
  addAutoZooms,
  addZoom,
  getAutoZoomDisabledReason,
  getZoomDisabledReason,
  MIN_ZOOM_FRAME_COUNT,
  removeAutoZooms,
} from '../../../tools/timeline/zooms';
import Button from '../../common/Button';
import Chip from '../../common/Chip';
import {usePlaybackState} from '../../Preview/usePreviewPlayback';
import {useEditor} from '../EditorContext';
import Hint from '../Hint';

/** `children` go between the buttons and the reasons that disable them. */
const AddZoomButtons = ({composition, onAdd, children}) => {
  const {playback, applyChange} = useEditor();
  const zoomReason = usePlaybackState(playback, ({frame}) =>
    getZoomDisabledReason(composition, frame),
  );
  const hasAutoZooms = composition.zooms.some(zoom => zoom.isAuto);
  const autoZoomReason = hasAutoZooms
    ? null
    : getAutoZoomDisabledReason(composition);
  const reasons = [...new Set([zoomReason, autoZoomReason].filter(Boolean))];

  const addZoomAtPlayhead = () => {
    const id = randomUUID();
    const startFrame = playback.getState().frame;
    applyChange(current => addZoom(current, {id, startFrame}));
    onAdd(id);
    // A zoom eases in, so its first frame would show no change.
    playback.seek(startFrame + MIN_ZOOM_FRAME_COUNT);
  };

  return (
    <>
      <View style={styles.row}>
        <Button
          title="Zoom"
          label="Add zoom"
          icon="add"
          isCompact
          isDisabled={Boolean(zoomReason)}
          onPress={addZoomAtPlayhead}
          style={styles.button}
        />
        <Chip
          role="checkbox"
          title="Hide jump cuts"
          icon={hasAutoZooms ? 'checkmark' : 'sparkles-outline'}
          isSelected={hasAutoZooms}
          isDisabled={Boolean(autoZoomReason)}
          onPress={() =>
            applyChange(
              hasAutoZooms ? ({edit}) => removeAutoZooms(edit) : addAutoZooms,
            )
          }
          style={styles.button}
        />
      </View>
      {children}
      <Hint
        text={
          reasons.join(' · ') ||
          'Drag the timeline to a moment, then add a zoom.'
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1},
});

export default AddZoomButtons;
