import {createRequiredContext} from '../createRequiredContext';
import {useToast} from '../ToastContext';
import {createChangeQueue} from './changeQueue';
import {useRecords} from './recordStore';
import {useStoredQueue} from './useStoredQueue';

const [ShootChangesContext, useShootChanges] =
  createRequiredContext('ShootChanges');

export const ShootChangesProvider = ({children}) => {
  const {showToast} = useToast();
  const queue = useStoredQueue('shootChanges', dependencies =>
    createChangeQueue({
      ...dependencies,
      onRejection: error => showToast(error.message),
    }),
  );
  return (
    queue && <ShootChangesContext value={queue}>{children}</ShootChangesContext>
  );
};

export const useUnsentShootCount = () =>
  useRecords(
    useShootChanges().store,
    records => records.filter(record => record.operations.length > 0).length,
  );

export {useShootChanges};
