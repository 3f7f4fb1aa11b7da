import {useMemo} from 'react';
import {View} from 'react-native';

import {CAPTION_CENTER_Y, CAPTION_SIZE_PT} from '../../constants/captionStyles';
import {FRAME_HEIGHT} from '../../constants/video';
import {formatPercent} from '../../tools/editing/labels';
import {listCaptionStyleOptions} from '../../tools/editing/sampleOptions';
import {updateCaptions} from '../../tools/timeline/edit';
import SwitchRow from '../common/SwitchRow';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';
import Hint from './Hint';
import SamplePicker from './SamplePicker';
import TabBody from './TabBody';

// The slider measures from the bottom of the frame, so that more is higher.
const HEIGHT_LIMITS = {
  min: FRAME_HEIGHT - CAPTION_CENTER_Y.max,
  max: FRAME_HEIGHT - CAPTION_CENTER_Y.min,
};

const CaptionsTab = ({brand, composition}) => {
  const {applyChange} = useEditor();
  const options = useMemo(() => listCaptionStyleOptions(brand), [brand]);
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
        options={options}
        selectedId={isOn ? style : null}
        brand={brand}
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
