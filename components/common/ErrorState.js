import {getErrorMessage} from '../../tools/api/errors';
import EmptyState from './EmptyState';

const CONTENT_BY_CODE = {
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    message: 'Check your connection and try again.',
  },
  timeout: {icon: 'time-outline', title: 'No answer yet'},
};

/** Fills a screen whose TanStack `query` failed and has no data. */
const ErrorState = ({query}) => (
  <EmptyState
    icon="alert-circle-outline"
    title="That didn't load"
    message={getErrorMessage(query.error)}
    {...CONTENT_BY_CODE[query.error?.code]}
    action={{
      title: 'Retry',
      icon: 'refresh',
      isLoading: query.isFetching,
      onPress: () => query.refetch(),
    }}
  />
);

export default ErrorState;
