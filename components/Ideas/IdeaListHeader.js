import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useIsWritingAvailable} from '../../tools/api/credits';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FailedJobNotice from '../Writing/FailedJobNotice';
import WritingProgress from '../Writing/WritingProgress';
import WritingUnavailableNotice from '../Writing/WritingUnavailableNotice';
import IdeaFormSheet from './IdeaFormSheet';
import TopicSheet from './TopicSheet';

/** The other ways to get ideas, and the state of `generation`, a result of useWritingJob. */
const IdeaListHeader = ({generation}) => {
  const {job, request, appendCost, isWriting, hasRequestedJobFailed} =
    generation;
  const isWritingAvailable = useIsWritingAvailable();
  const [openSheet, setOpenSheet] = useState(null);
  const [topic, setTopic] = useState('');

  const closeSheet = () => setOpenSheet(null);
  const retryRequest = () => request.mutate(request.variables);
  const submitTopic = () => {
    closeSheet();
    request.mutate({topic});
  };

  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        {isWritingAvailable && (
          <Button
            title="Pick a topic"
            icon="pricetag-outline"
            variant="secondary"
            isCompact
            isDisabled={isWriting}
            onPress={() => setOpenSheet('topic')}
            style={styles.button}
          />
        )}
        <Button
          title="Add your own"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => setOpenSheet('idea')}
          style={styles.button}
        />
      </View>
      {!isWritingAvailable && <WritingUnavailableNotice />}
      <ErrorNotice error={request.error} onRetry={retryRequest} />
      {hasRequestedJobFailed && (
        <FailedJobNotice job={job} onRetry={retryRequest} />
      )}
      {isWriting && <WritingProgress title="Writing five ideas" />}
      {openSheet === 'idea' && <IdeaFormSheet onClose={closeSheet} />}
      {openSheet === 'topic' && (
        <TopicSheet
          topic={topic}
          submitTitle={appendCost('Get 5 ideas')}
          onChangeTopic={setTopic}
          onSubmit={submitTopic}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});

export default IdeaListHeader;
