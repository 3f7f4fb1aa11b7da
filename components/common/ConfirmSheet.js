import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

/** Asks before a destructive action. */
const ConfirmSheet = ({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isLoading,
  error,
  onConfirm,
  onClose,
}) => (
  <Sheet title={title} onClose={onClose}>
    <AppText color="textSecondary">{message}</AppText>
    <ErrorNotice error={error} />
    <Button
      title={confirmTitle}
      variant="danger"
      isLoading={isLoading}
      onPress={onConfirm}
    />
    <Button title={cancelTitle} variant="secondary" onPress={onClose} />
  </Sheet>
);

export default ConfirmSheet;
