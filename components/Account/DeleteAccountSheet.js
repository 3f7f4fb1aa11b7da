import {useState} from 'react';

import {useCredits} from '../../tools/api/credits';
import {STORES} from '../../tools/billing/plan';
import {useServices} from '../../tools/ServicesContext';
import {useDeleteAccount} from '../../tools/useAccountActions';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

const CONFIRMATION_WORD = 'DELETE';

const DeleteAccountSheet = ({onClose}) => {
  const {links} = useServices();
  const plan = useCredits().data?.plan;
  const deleteAccount = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <AppText color="textSecondary">
        Your shoots, videos, scheduled posts and credits will be gone for good.
        This can't be undone.
      </AppText>
      {plan?.willRenew && (
        <Notice
          color="warning"
          title="Your plan will keep charging"
          message={`Cancel it in ${STORES[plan.store].name} first.`}
          action={{
            title: 'Open',
            onPress: () => links.openUrl(STORES[plan.store].subscriptionsUrl),
          }}
        />
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setConfirmation}
      />
      <ErrorNotice error={deleteAccount.error} />
      <Button
        title="Delete everything"
        variant="danger"
        isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={deleteAccount.isPending}
        onPress={() => deleteAccount.mutate()}
      />
      <Button
        title="Keep my account"
        variant="secondary"
        isDisabled={deleteAccount.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default DeleteAccountSheet;
