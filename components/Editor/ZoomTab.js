import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {removeZoom, updateZoom, ZOOM_SCALE} from '../../tools/timeline/zooms';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';
import Filmstrip from './Filmstrip';
import {useRangeSelection} from './Filmstrip/useRangeSelection';
import FramingControls from './FramingControls';
import RangeSteppers from './RangeSteppers';
import SelectionRow from './SelectionRow';
import TabBody from './TabBody';
import {usePlayheadClipIndex} from './usePlayheadClipIndex';
import AddZoomButtons from './ZoomTab/AddZoomButtons';
import BrollCoverage from './ZoomTab/BrollCoverage';

const SCALE_PERCENT_LIMITS = {
  min: ZOOM_SCALE.min * 100,
  max: ZOOM_SCALE.max * 100,
};
const MIN_LABELED_FRAME_COUNT = 45;

const formatScale = scale => `${scale}×`;

const renderZoom = zoom => (
  <View style={styles.zoom}>
    <Icon name="scan-outline" size={14} />
    {zoom.frameCount >= MIN_LABELED_FRAME_COUNT && (
      <AppText variant="detailStrong" numberOfLines={1}>
        {formatScale(zoom.scale)}
      </AppText>
    )}
  </View>
);

const ZoomTab = ({composition}) => {
  const {applyChange} = useEditor();
  const selection = useRangeSelection(composition.zooms);
  const clipIndex = usePlayheadClipIndex(composition);
  const zoom = selection.selectedRange;

  const changeRange = changes => {
    selection.selectRange(zoom.id);
    applyChange(current => updateZoom(current, zoom.id, changes));
  };

  return (
    <>
      <Filmstrip
        composition={composition}
        rangeTrack={{
          name: 'Zoom',
          ranges: composition.zooms,
          selection,
          renderContent: renderZoom,
          underlay: <BrollCoverage ranges={composition.broll} />,
          onDrop: (_part, range) => changeRange(range),
        }}
      />
      <TabBody>
        <AddZoomButtons composition={composition} onAdd={selection.selectRange}>
          {zoom && (
            <View>
              <SelectionRow
                removeLabel="Remove zoom"
                onRemove={() =>
                  applyChange(({edit}) => removeZoom(edit, zoom.id))
                }>
                <EditSlider
                  label="Zoom scale"
                  title="Scale"
                  value={Math.round(zoom.scale * 100)}
                  valueText={formatScale(zoom.scale)}
                  limits={SCALE_PERCENT_LIMITS}
                  step={5}
                  operation={(current, percent) =>
                    updateZoom(current, zoom.id, {scale: percent / 100})
                  }
                  onSlidingStart={() => selection.revealRange(zoom)}
                  style={styles.slider}
                />
              </SelectionRow>
              <RangeSteppers range={zoom} onChange={changeRange} />
            </View>
          )}
        </AddZoomButtons>
        <FramingControls clip={composition.clips[clipIndex]} />
      </TabBody>
    </>
  );
};

const styles = StyleSheet.create({
  zoom: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    alignItems: 'center',
    backgroundColor: colors.accentBorder,
  },
  slider: {flex: 1},
});

export default ZoomTab;
