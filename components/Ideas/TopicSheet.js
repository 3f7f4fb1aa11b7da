import constraints from '../../tools/api/generated/constraints.json';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

const TopicSheet = ({topic, submitTitle, onChangeTopic, onSubmit, onClose}) => (
  <Sheet title="Ideas on a topic" onClose={onClose}>
    <AppText color="textSecondary">
      Name a product, a season or some news, and get five angles on it.
    </AppText>
    <TextField
      label="Topic"
      placeholder="Our spring launch"
      value={topic}
      maxLength={constraints.IdeaBatchRequest.topic.maxLength}
      returnKeyType="go"
      onChangeText={onChangeTopic}
      onSubmitEditing={onSubmit}
    />
    <Button title={submitTitle} icon="sparkles" onPress={onSubmit} />
  </Sheet>
);

export default TopicSheet;
