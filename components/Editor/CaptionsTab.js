import {View} from 'react-native';

import {
  CAPTION_CENTER_Y,
  CAPTION_SIZE_PT,
  CAPTION_STYLES,
} from '../../constants/captionStyles';
import {FRAME_HEIGHT} from '../../constants/video';
import {formatPercent} from '../../tools/editing/labels';
import {createDefaultEdit, updateCaptions} from '../../tools/timeline/edit';
import {CAPTION_SAMPLE_VIEWPORT} from '../../tools/timeline/sample';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';
import Hint from './Hint';
import SamplePicker from './SamplePicker';
import SwitchRow from './SwitchRow';
import TabBody from './TabBody';

const SAMPLE = {width: 132, viewport: CAPTION_SAMPLE_VIEWPORT};
const STYLE_OPTIONS = Object.entries(CAPTION_STYLES).map(([id, {name}]) => ({
  id,
  name,
  edit: updateCaptions(createDefaultEdit(), {style: id}),
}));
// The slider measures from the bottom of the frame, so that more is higher.
const HEIGHT_LIMITS = {
  min: FRAME_HEIGHT - CAPTION_CENTER_Y.max,
  max: FRAME_HEIGHT - CAPTION_CENTER_Y.min,
};

const CaptionsTab = ({brand, composition}) => {
  const {applyChange} = useEditor();
  const {isOn, style, sizePt, centerY} = composition.edit.captions;
  const height = FRAME_HEIGHT - centerY;
  const changeCaptions = changes =>
    applyChange(({edit}) => updateCaptions(edit, changes));

  return (
    <TabBody>
      <SwitchRow
        title="Show captions"
        isOn={isOn}
        onChange={value => changeCaptions({isOn: value})}
      />
      {composition.words.length === 0 && (
        <Hint text="This footage has no words to caption." />
      )}
      <SamplePicker
        label="Caption style"
        options={STYLE_OPTIONS}
        selectedId={isOn ? style : null}
        sample={SAMPLE}
        brand={brand}
        composition={composition}
        onSelect={id => changeCaptions({style: id, isOn: true})}
      />
      {isOn ? (
        <View>
          <EditSlider
            label="Caption size"
            title="Size"
            value={sizePt}
            valueText={`${sizePt} pt`}
            limits={CAPTION_SIZE_PT}
            operation={({edit}, value) => updateCaptions(edit, {sizePt: value})}
          />
          <EditSlider
            label="Caption height"
            title="Height"
            value={height}
            valueText={formatPercent(height / FRAME_HEIGHT)}
            limits={HEIGHT_LIMITS}
            step={10}
            operation={({edit}, value) =>
              updateCaptions(edit, {centerY: FRAME_HEIGHT - value})
            }
          />
        </View>
      ) : (
        <Hint text="Captions are off. Pick a style to turn them on." />
      )}
    </TabBody>
  );
};

export default CaptionsTab;
