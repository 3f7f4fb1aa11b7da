import {getErrorMessage} from '../../tools/api/errors';
import Notice from './Notice';

/** Shows a failed action's `error`, and nothing while there is none. */
const ErrorNotice = ({error, onRetry, style}) => {
  if (!error) {
    return null;
  }
  const isOffline = error.code === 'offline';
  return (
    <Notice
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      color={isOffline ? 'warning' : 'danger'}
      message={getErrorMessage(error)}
      action={onRetry && {title: 'Retry', onPress: onRetry}}
      style={style}
    />
  );
};

export default ErrorNotice;
