import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {useIsWritingAvailable} from '../../tools/api/credits';
import {useWritingJob} from '../../tools/writing/useWritingJob';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import RadioCard from '../common/RadioCard';
import Sheet from '../common/Sheet';
import FailedJobNotice from './FailedJobNotice';
import RewritePreview from './RewritePreview';
import WritingProgress from './WritingProgress';
import WritingUnavailableNotice from './WritingUnavailableNotice';

const GOALS = [
  {id: 'shorter', title: 'Shorter', detail: 'The same point in fewer words'},
  {id: 'new_hook', title: 'New hook', detail: 'A different opening line'},
];

// No shot is dropped, because footage refers to its shot by list index.
const moveShots = (shotList, lineIndexes) =>
  shotList.map(shot => ({
    ...shot,
    scriptLineIndex: lineIndexes[shot.scriptLineIndex] ?? null,
  }));

/** Drafts another version of `script`. `onApply` receives {script, shotList} if the owner takes it. */
const RewriteScriptSheet = ({shootId, script, shotList, onApply, onClose}) => {
  const isFocused = useIsFocused();
  const isAvailable = useIsWritingAvailable();
  const {job, request, appendCost, isWriting, hasRequestedJobFailed} =
    useWritingJob('rewrite', shootId);
  const [goal, setGoal] = useState(GOALS[0].id);
  const [declinedJobId, setDeclinedJobId] = useState(null);

  // A sheet would cover Plans, which opens on top of this screen when credits run out.
  if (!isFocused) {
    return null;
  }

  const applyRewrite = () => {
    onApply({
      script: job.rewrite.script,
      shotList: moveShots(shotList, job.rewrite.lineIndexes),
    });
    onClose();
  };

  const renderContent = () => {
    if (!isAvailable) {
      return <WritingUnavailableNotice />;
    }
    if (isWriting) {
      return <WritingProgress title="Rewriting your script" />;
    }
    if (job?.rewrite?.baseScript === script && job.id !== declinedJobId) {
      return (
        <>
          <RewritePreview rewrite={job.rewrite} />
          <Button title="Use this version" onPress={applyRewrite} />
          <Button
            title="Try another"
            variant="secondary"
            onPress={() => setDeclinedJobId(job.id)}
          />
        </>
      );
    }
    return (
      <>
        {GOALS.map(({id, title, detail}) => (
          <RadioCard
            key={id}
            title={title}
            detail={detail}
            isSelected={id === goal}
            onPress={() => setGoal(id)}
          />
        ))}
        <ErrorNotice error={request.error} />
        {hasRequestedJobFailed && <FailedJobNotice job={job} />}
        <Button
          title={appendCost('Rewrite')}
          icon="sparkles"
          onPress={() => request.mutate({goal})}
        />
        <AppText variant="detail" color="textMuted" isCentered>
          You'll see it before it replaces your script.
        </AppText>
      </>
    );
  };

  return (
    <Sheet title="Rewrite script" onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
};

export default RewriteScriptSheet;
