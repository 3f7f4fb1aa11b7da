import {StyleSheet} from 'react-native';

import {updateBroll} from '../../../tools/timeline/broll';
import {isReframeable} from '../../../tools/timeline/framing';
import EditSlider from '../EditSlider';
import Hint from '../Hint';

/** Scales one b-roll clip from fit to fill. */
const ScaleSlider = ({broll: {id, asset, scale, fillScale}, onSlidingStart}) =>
  isReframeable(asset) ? (
    <EditSlider
      label="B-roll scale"
      title="Fit"
      valueText="Fill"
      value={Math.round((100 * (scale - 1)) / (fillScale - 1))}
      operation={(composition, percent) =>
        updateBroll(composition, id, {
          scale: 1 + ((fillScale - 1) * percent) / 100,
        })
      }
      onSlidingStart={onSlidingStart}
      style={styles.control}
    />
  ) : (
    <Hint
      icon="expand-outline"
      text="This clip fills the frame."
      style={styles.control}
    />
  );

const styles = StyleSheet.create({
  control: {flex: 1},
});

export default ScaleSlider;
