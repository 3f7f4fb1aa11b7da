import {getShootTitle} from '../../tools/shoots/labels';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import ConfirmSheet from '../common/ConfirmSheet';

const DeleteShootSheet = ({shoot, onDeleted, onClose}) => {
  const {removeShoot} = useShootChanges();
  const confirmDeletion = () => {
    removeShoot(shoot.id);
    onClose();
    onDeleted?.();
  };
  return (
    <ConfirmSheet
      title={`Delete “${getShootTitle(shoot)}”?`}
      message="Its script, footage and exported videos will be deleted for good. Your photo library stays as it is."
      confirmTitle="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
};

export default DeleteShootSheet;
