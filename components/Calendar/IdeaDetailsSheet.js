import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {formatLongDay} from '../../tools/posts/dates';
import {createIdeaEntry} from '../../tools/posts/entries';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import MakeShootButton from '../Ideas/MakeShootButton';
import MoveEntrySheet from './MoveEntrySheet';

const IdeaDetailsSheet = ({idea, suggestedDay, onClose}) => {
  const [isMoving, setIsMoving] = useState(false);
  const isFocused = useIsFocused();

  // Make shoot opens the shoot plan or Plans, which a Modal would cover.
  useEffect(() => {
    if (!isFocused) {
      onClose();
    }
  }, [isFocused, onClose]);

  if (isMoving) {
    return (
      <MoveEntrySheet
        entry={createIdeaEntry(idea)}
        suggestedDay={suggestedDay}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={idea.title} onClose={onClose}>
      <AppText variant="label" color="accentText">
        {idea.plannedDate ? formatLongDay(idea.plannedDate) : idea.category}
      </AppText>
      {Boolean(idea.summary) && (
        <AppText color="textSecondary">{idea.summary}</AppText>
      )}
      {/* The sheet would cover the toast that reports a failure. */}
      <MakeShootButton
        idea={idea}
        variant="primary"
        isCompact={false}
        onError={onClose}
      />
      <Button
        title={idea.plannedDate ? 'Move or remove' : 'Add to calendar'}
        icon="calendar-outline"
        variant="secondary"
        onPress={() => setIsMoving(true)}
      />
    </Sheet>
  );
};

export default IdeaDetailsSheet;
