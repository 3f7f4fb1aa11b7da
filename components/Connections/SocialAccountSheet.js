import {useState} from 'react';

import {PLATFORMS} from '../../constants/platforms';
import {useDisconnectAccount} from '../../tools/api/connections';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Sheet from '../common/Sheet';

const SocialAccountSheet = ({
  connection: {platform, account},
  onReconnect,
  onClose,
}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnectAccount = useDisconnectAccount();
  const {name} = PLATFORMS[platform];
  if (isConfirming) {
    return (
      <ConfirmSheet
        title={`Disconnect ${name}?`}
        message={`Posts scheduled for ${account.handle} will be cancelled. Anything that is already live stays live.`}
        confirmTitle="Disconnect"
        isLoading={disconnectAccount.isPending}
        error={disconnectAccount.error}
        onConfirm={() =>
          disconnectAccount.mutate(account.id, {onSuccess: onClose})
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <AppText color="textSecondary">
        Takelark posts to {account.handle} only when you schedule a video.
      </AppText>
      <Button
        title="Reconnect"
        icon="refresh"
        variant="secondary"
        onPress={onReconnect}
      />
      <Button
        title="Disconnect"
        icon="unlink-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
};

export default SocialAccountSheet;
