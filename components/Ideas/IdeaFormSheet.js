import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSaveIdea} from '../../tools/api/ideas';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import IdeaFields from '../Writing/IdeaFields';

/** Edits `idea`, or adds a new one without it. */
const IdeaFormSheet = ({idea, onClose}) => {
  const saveIdea = useSaveIdea();
  const [id] = useState(() => idea?.id ?? randomUUID());
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {title: idea?.title ?? '', summary: idea?.summary ?? ''},
  });

  const submitForm = handleSubmit(values =>
    saveIdea.mutate({id, ...values}, {onSuccess: onClose}),
  );

  return (
    <Sheet
      title={idea ? 'Edit idea' : 'Add your own idea'}
      onClose={
        formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose
      }>
      {isConfirmingDiscard && (
        <Notice
          color="warning"
          title="Close without saving?"
          action={{title: 'Discard', onPress: onClose}}
        />
      )}
      <IdeaFields control={control} />
      <ErrorNotice error={saveIdea.error} />
      <Button
        title="Save idea"
        isLoading={saveIdea.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
};

export default IdeaFormSheet;
