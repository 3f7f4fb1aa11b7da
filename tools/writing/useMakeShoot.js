import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';

import {getErrorMessage} from '../api/errors';
import {createIdeaShoot, refetchIdeas} from '../api/ideas';
import {refetchShoot} from '../api/shoots';
import {shouldRetryRequest} from '../api/shouldRetryRequest';
import {usePaidAction} from '../billing/usePaidAction';
import {useApi} from '../SessionContext';
import {useToast} from '../ToastContext';

/** `mutate(idea)` pays for the idea's script and opens its shoot plan. A failure shows a toast. */
export const useMakeShoot = () => {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {showToast} = useToast();
  const {appendCost, runPaidAction} = usePaidAction('script');
  const mutation = useMutation({
    mutationFn: idea => runPaidAction(() => createIdeaShoot(api, idea.id)),
    retry: shouldRetryRequest,
    onSuccess: shootId => {
      if (!shootId) {
        return;
      }
      refetchIdeas(queryClient);
      refetchShoot(queryClient, shootId);
      // A slow response must not interrupt what the owner has opened since.
      if (navigation.isFocused()) {
        navigation.navigate('ShootPlan', {shootId});
      }
    },
    onError: error => showToast(getErrorMessage(error)),
  });
  return {...mutation, appendCost};
};
