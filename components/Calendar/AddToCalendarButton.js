import {format, parseISO} from 'date-fns';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {useSuggestion} from '../../tools/api/posts';
import {formatShortDay} from '../../tools/posts/dates';
import {createIdeaEntry} from '../../tools/posts/entries';
import Button from '../common/Button';
import MoveEntrySheet from './MoveEntrySheet';

// Below this window width, the full title does not fit beside Make shoot.
const MIN_FULL_TITLE_WIDTH = 360;

const getTitles = day =>
  day
    ? {full: formatShortDay(day), short: format(parseISO(day), 'd MMM')}
    : {full: 'Add to calendar', short: 'Add'};

const PlanIdeaSheet = ({idea, onClose}) => (
  <MoveEntrySheet
    entry={createIdeaEntry(idea)}
    suggestedDay={useSuggestion().data?.freeDate}
    onClose={onClose}
  />
);

const AddToCalendarButton = ({idea, style}) => {
  const [isPicking, setIsPicking] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH;
  const titles = getTitles(idea.plannedDate);
  return (
    <>
      <Button
        title={isNarrow ? titles.short : titles.full}
        label={titles.full}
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
