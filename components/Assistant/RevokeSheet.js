import {useRevokeLink} from '../../tools/api/connector';
import {useToast} from '../../tools/ToastContext';
import ConfirmSheet from '../common/ConfirmSheet';

const RevokeSheet = ({link, onClose}) => {
  const revokeLink = useRevokeLink();
  const {showToast} = useToast();
  const handleSuccess = () => {
    showToast(`${link.name} no longer has access`);
    onClose();
  };
  return (
    <ConfirmSheet
      title={`Revoke ${link.name}?`}
      message="It loses access straight away. The ideas and shoots that it added stay, and you can connect it again with a new code."
      confirmTitle="Revoke"
      isLoading={revokeLink.isPending}
      error={revokeLink.error}
      onConfirm={() => revokeLink.mutate(link.id, {onSuccess: handleSuccess})}
      onClose={onClose}
    />
  );
};

export default RevokeSheet;
