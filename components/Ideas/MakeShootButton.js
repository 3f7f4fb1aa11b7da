import {useNavigation} from '@react-navigation/native';

import {useIsWritingAvailable} from '../../tools/api/credits';
import {useMakeShoot} from '../../tools/writing/useMakeShoot';
import Button from '../common/Button';

/** Makes the idea's shoot, or opens the one that it already has. */
const MakeShootButton = ({idea, onError, ...buttonProps}) => {
  const navigation = useNavigation();
  const isWritingAvailable = useIsWritingAvailable();
  const {mutate, isPending, appendCost} = useMakeShoot();

  if (idea.shootId) {
    return (
      <Button
        title="Open shoot"
        icon="checkmark-circle-outline"
        variant="secondary"
        isCompact
        onPress={() =>
          navigation.navigate('ShootPlan', {shootId: idea.shootId})
        }
        {...buttonProps}
      />
    );
  }
  return (
    <Button
      title={isWritingAvailable ? appendCost('Make shoot') : 'Make shoot'}
      icon="videocam-outline"
      variant="tonal"
      isCompact
      isLoading={isPending}
      onPress={() => mutate(idea, {onError})}
      {...buttonProps}
    />
  );
};

export default MakeShootButton;
