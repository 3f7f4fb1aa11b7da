import {formatSeconds} from '../../../tools/editing/labels';
import {updateBroll} from '../../../tools/timeline/broll';
import {isPhoto} from '../../../tools/timeline/frames';
import EditSlider from '../EditSlider';
import Hint from '../Hint';
import RangeSteppers from '../RangeSteppers';
import TabBody from '../TabBody';

const STEP_FRAMES = 3;

const TimingControls = ({broll, onChange, onSlidingStart}) => {
  const hasSpareFrames = broll.maxSourceStartFrame >= STEP_FRAMES;
  return (
    <TabBody>
      <RangeSteppers range={broll} onChange={onChange} />
      {hasSpareFrames && (
        <EditSlider
          label="Start within the clip"
          title="Clip from"
          value={broll.sourceStartFrame}
          valueText={formatSeconds(broll.sourceStartFrame)}
          limits={{min: 0, max: broll.maxSourceStartFrame}}
          step={STEP_FRAMES}
          operation={(composition, sourceStartFrame) =>
            updateBroll(composition, broll.id, {sourceStartFrame})
          }
          onSlidingStart={onSlidingStart}
        />
      )}
      {!hasSpareFrames && !isPhoto(broll.asset) && (
        <Hint text="The whole clip plays. Shorten it to pick a part." />
      )}
    </TabBody>
  );
};

export default TimingControls;
