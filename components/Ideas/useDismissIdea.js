import {getErrorMessage} from '../../tools/api/errors';
import {useUpdateIdea} from '../../tools/api/ideas';
import {useToast} from '../../tools/ToastContext';

/** Returns a function that dismisses an idea and offers Undo. */
export const useDismissIdea = () => {
  const {mutateAsync: updateIdea} = useUpdateIdea();
  const {showToast} = useToast();
  const showError = error => showToast(getErrorMessage(error));

  return ({id}) => {
    const restoreIdea = () =>
      updateIdea({id, isDismissed: false}).catch(showError);
    updateIdea({id, isDismissed: true}).then(
      () => showToast('Idea dismissed', {title: 'Undo', onPress: restoreIdea}),
      showError,
    );
  };
};
