import {useIsOnline} from '../../tools/connectivity';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** Says why the cached data of `query` may be out of date. */
const SyncNotice = ({query, style}) => {
  const isOnline = useIsOnline();
  const error = query.isRefetchError ? query.error : null;
  return isOnline ? (
    <ErrorNotice error={error} onRetry={() => query.refetch()} style={style} />
  ) : (
    <Notice
      icon="cloud-offline-outline"
      color="warning"
      message="You're offline. Your work is saved on this phone and will sync later."
      style={style}
    />
  );
};

export default SyncNotice;
