import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';

import {CREDITS_KEY, useCredits} from '../api/credits';
import {formatCount} from '../format';

const waitForFocus = navigation =>
  new Promise(resolve => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });

/** `action` is 'ideas', 'script', 'rewrite' or 'render'. */
export const usePaidAction = action => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {data: credits, refetch: refetchCredits} = useCredits();
  const cost = credits?.costs[action];

  const hasEnoughCredits = () => {
    const latest = queryClient.getQueryData(CREDITS_KEY);
    return Boolean(latest) && latest.totalCredits >= latest.costs[action];
  };

  /**
   * Resolves with the result of `sendRequest`. If the server refuses it for too few credits,
   * opens Plans and sends it again after a purchase, or resolves with undefined without one.
   * The server decides, because a repeated request can be free.
   */
  const runPaidAction = async sendRequest => {
    try {
      const result = await sendRequest();
      refetchCredits();
      return result;
    } catch (error) {
      if (error.code !== 'insufficient_credits' || !navigation.isFocused()) {
        throw error;
      }
    }
    await refetchCredits();
    navigation.navigate('Plans', {action});
    await waitForFocus(navigation);
    return hasEnoughCredits() ? runPaidAction(sendRequest) : undefined;
  };

  /** Formats a button title, as in "Export · 2 credits". */
  const appendCost = title =>
    cost === undefined ? title : `${title} · ${formatCount(cost, 'credit')}`;

  return {cost, appendCost, runPaidAction};
};
