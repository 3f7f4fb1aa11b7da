import {useState} from 'react';

import {useSuggestion} from '../../tools/api/posts';
import {formatShortDay} from '../../tools/posts/dates';
import {createIdeaEntry} from '../../tools/posts/entries';
import Button from '../common/Button';
import MoveEntrySheet from './MoveEntrySheet';

const PlanIdeaSheet = ({idea, onClose}) => (
  <MoveEntrySheet
    entry={createIdeaEntry(idea)}
    suggestedDay={useSuggestion().data?.freeDate}
    onClose={onClose}
  />
);

const AddToCalendarButton = ({idea, style}) => {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        title={
          idea.plannedDate
            ? formatShortDay(idea.plannedDate)
            : 'Add to calendar'
        }
        icon={idea.plannedDate ? 'calendar' : 'calendar-outline'}
        variant="secondary"
        isCompact
        onPress={() => setIsPicking(true)}
        style={style}
      />
      {isPicking && (
        <PlanIdeaSheet idea={idea} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
};

export default AddToCalendarButton;
