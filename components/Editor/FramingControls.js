import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {FRAME_HEIGHT, FRAME_WIDTH} from '../../constants/video';
import {updateFraming} from '../../tools/timeline/edit';
import {isReframeable} from '../../tools/timeline/framing';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';

const MODES = [
  {mode: 'fit', title: 'Fit', icon: 'contract-outline'},
  {mode: 'fill', title: 'Fill', icon: 'expand-outline'},
];

/** Fit or Fill, and the horizontal position, for a `clip` that is not 9:16. */
const FramingControls = ({clip}) => {
  const {applyChange} = useEditor();
  if (!clip || !isReframeable(clip.asset)) {
    return null;
  }
  const {asset, framing} = clip;
  const isWiderThanFrame =
    asset.width / asset.height > FRAME_WIDTH / FRAME_HEIGHT;
  return (
    <View>
      <View role="radiogroup" aria-label="Framing" style={styles.modes}>
        <AppText variant="detail" color="textSecondary" style={styles.title}>
          Framing
        </AppText>
        {MODES.map(({mode, title, icon}) => (
          <Chip
            key={mode}
            title={title}
            icon={icon}
            isSelected={framing.mode === mode}
            onPress={() =>
              applyChange(({edit}) => updateFraming(edit, asset.id, {mode}))
            }
          />
        ))}
      </View>
      {framing.mode === 'fill' && isWiderThanFrame && (
        <EditSlider
          label="Horizontal position"
          title="Left"
          valueText="Right"
          value={Math.round(framing.position * 100)}
          operation={({edit}, percent) =>
            updateFraming(edit, asset.id, {position: percent / 100})
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  modes: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});

export default FramingControls;
