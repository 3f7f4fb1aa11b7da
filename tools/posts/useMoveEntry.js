import {useMutation} from '@tanstack/react-query';

import {getErrorMessage} from '../api/errors';
import {useUpdateIdea} from '../api/ideas';
import {useMovePost} from '../api/posts';
import {useToast} from '../ToastContext';
import {formatShortDay, getTimeZone} from './dates';

const describeMove = (entry, day) => {
  if (!day) {
    return 'Removed from the calendar';
  }
  return `${entry.day ? 'Moved' : 'Added'} to ${formatShortDay(day)}`;
};

/** The mutation takes {entry, day} and offers Undo. A null `day` takes an idea off the calendar. */
export const useMoveEntry = () => {
  const movePost = useMovePost();
  const updateIdea = useUpdateIdea();
  const {showToast} = useToast();

  const saveDay = ({id, post}, day) =>
    post
      ? movePost.mutateAsync({id, body: {date: day, timeZone: getTimeZone()}})
      : updateIdea.mutateAsync({id, plannedDate: day});

  const undoMove = entry =>
    saveDay(entry, entry.day).catch(error => showToast(getErrorMessage(error)));

  return useMutation({
    mutationFn: ({entry, day}) => saveDay(entry, day),
    onSuccess: (_result, {entry, day}) =>
      showToast(describeMove(entry, day), {
        title: 'Undo',
        onPress: () => undoMove(entry),
      }),
  });
};
