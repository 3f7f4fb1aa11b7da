import Notice from '../common/Notice';

const WritingUnavailableNotice = () => (
  <Notice
    icon="information-circle-outline"
    color="accentText"
    title="AI writing isn't available"
    message="You can still add your own ideas and scripts, free."
  />
);

export default WritingUnavailableNotice;
