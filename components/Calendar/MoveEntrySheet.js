import {useMoveEntry} from '../../tools/posts/useMoveEntry';
import Button from '../common/Button';
import DayPickerSheet from './DayPickerSheet';

/** Moves a post or an idea to another day, or adds an idea that has no day yet. */
const MoveEntrySheet = ({entry, suggestedDay, onClose}) => {
  const moveEntry = useMoveEntry();
  const saveDay = day => {
    if (day === entry.day) {
      onClose();
    } else {
      moveEntry.mutate({entry, day}, {onSuccess: onClose});
    }
  };
  return (
    <DayPickerSheet
      title={entry.title}
      confirmVerb={entry.day ? 'Move to' : 'Add to'}
      initialDay={entry.day ?? suggestedDay}
      isLoading={moveEntry.isPending}
      error={moveEntry.error}
      onConfirm={saveDay}
      onClose={onClose}>
      {Boolean(entry.idea && entry.day) && (
        <Button
          title="Remove from calendar"
          variant="secondary"
          onPress={() => saveDay(null)}
        />
      )}
    </DayPickerSheet>
  );
};

export default MoveEntrySheet;
