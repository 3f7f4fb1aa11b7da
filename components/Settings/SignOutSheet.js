import {useSignOut, useUnsentWork} from '../../tools/useAccountActions';
import ConfirmSheet from '../common/ConfirmSheet';

const SignOutSheet = ({onClose}) => {
  const signOut = useSignOut();
  const unsentWork = useUnsentWork();
  const text =
    unsentWork.length > 0
      ? {
          title: "Some work hasn't been sent yet",
          message: `Only this phone has: ${unsentWork.join(', ')}. It will be sent when you sign in here again, and lost if you delete the app first.`,
          confirmTitle: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: 'Your work is saved, and scheduled posts still go out.',
          confirmTitle: 'Sign out',
        };
  return (
    <ConfirmSheet
      {...text}
      cancelTitle="Stay signed in"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
};

export default SignOutSheet;
