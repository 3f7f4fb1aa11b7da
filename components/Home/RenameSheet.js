import {useForm} from 'react-hook-form';

import {SHOOT_LIMITS} from '../../tools/shoots/limits';
import {normalizeLine} from '../../tools/shoots/script';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import Sheet from '../common/Sheet';
import {useSheetAutoFocus} from '../common/useSheetAutoFocus';

const RenameSheet = ({shoot, onClose}) => {
  const {updateShoot} = useShootChanges();
  const inputRef = useSheetAutoFocus();
  const {control, handleSubmit} = useForm({
    defaultValues: {title: shoot.title},
  });
  const saveTitle = handleSubmit(({title}) => {
    updateShoot(shoot.id, {title: normalizeLine(title)});
    onClose();
  });
  return (
    <Sheet title="Rename shoot" onClose={onClose}>
      <FormTextField
        ref={inputRef}
        control={control}
        name="title"
        label="Title"
        maxLength={SHOOT_LIMITS.title.maxLength}
        enterKeyHint="done"
        onSubmitEditing={saveTitle}
      />
      <Button title="Save" onPress={saveTitle} />
    </Sheet>
  );
};

export default RenameSheet;
