import Hint from '../Hint';

const UsageHint = ({style}) => (
  <Hint
    icon="hand-left-outline"
    text="Tap a word to cut it. Hold it to correct it."
    style={style}
  />
);

export default UsageHint;
