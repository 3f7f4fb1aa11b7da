import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useIsWritingAvailable} from '../../tools/api/credits';
import {useShoot} from '../../tools/shoots/useShoot';
import {useWritingJob} from '../../tools/writing/useWritingJob';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Sheet from '../common/Sheet';
import Skeleton from '../common/Skeleton';
import FailedJobNotice from './FailedJobNotice';
import IdeaFields from './IdeaFields';
import WritingProgress from './WritingProgress';
import WritingUnavailableNotice from './WritingUnavailableNotice';

/** Offers a script for a shoot that has none, and shows the progress or failure of its job. */
const WriteScriptButton = ({shootId}) => {
  const {shoot} = useShoot(shootId);
  const isAvailable = useIsWritingAvailable();
  const {job, request, appendCost, isLoading, isWriting} = useWritingJob(
    'script',
    shootId,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {control, handleSubmit} = useForm({
    values: {title: shoot?.title ?? '', summary: shoot?.idea?.summary ?? ''},
  });

  if (!isAvailable) {
    return <WritingUnavailableNotice />;
  }
  if (isWriting) {
    return <WritingProgress title="Writing your script and shot list" />;
  }
  if (isLoading) {
    return <Skeleton style={styles.skeleton} />;
  }

  const submitForm = handleSubmit(values => {
    setIsSheetOpen(false);
    request.mutate(values);
  });

  return (
    <View style={styles.container}>
      <ErrorNotice error={request.error} onRetry={submitForm} />
      {job?.state === 'failed' && !request.error && (
        <FailedJobNotice job={job} />
      )}
      <Button
        title={appendCost('Write script')}
        icon="sparkles"
        variant="tonal"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Write a script" onClose={() => setIsSheetOpen(false)}>
          <IdeaFields control={control} />
          <Button
            title={appendCost('Write it')}
            icon="sparkles"
            onPress={submitForm}
          />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', gap: spacing.md},
  skeleton: {alignSelf: 'stretch', height: sizes.control},
});

export default WriteScriptButton;
