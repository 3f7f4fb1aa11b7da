import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {PLATFORMS} from '../../constants/platforms';
import {
  useCompleteConnection,
  useStartConnection,
} from '../../tools/api/connections';
import {ApiError} from '../../tools/api/errors';
import {useToast} from '../../tools/ToastContext';

const MESSAGE_BY_RETURN_ERROR = {
  declined: "Nothing was connected, because access wasn't allowed.",
  expired: 'That link has expired. Tap Connect to start again.',
};

/** Starts an OAuth flow, and completes the one whose deep link set the route's params. */
export const useConnectionFlow = () => {
  const navigation = useNavigation();
  const {platform, token, error: returnError} = useRoute().params ?? {};
  const start = useStartConnection();
  const completion = useCompleteConnection();
  const {showToast} = useToast();

  const completeFlow = body =>
    completion.mutate(body, {
      onSuccess: pages => {
        if (pages.length === 0) {
          showToast(`${PLATFORMS[platform]?.name ?? 'Account'} connected`);
        }
      },
    });

  const consumeToken = useEffectEvent(() => {
    navigation.setParams({token: undefined});
    completeFlow({token});
  });

  useEffect(() => {
    if (token) {
      consumeToken();
    }
  }, [token]);

  const startFlow = targetPlatform => {
    navigation.setParams({error: undefined});
    completion.reset();
    start.mutate(targetPlatform);
  };

  return {
    startFlow,
    connectingPlatform:
      (start.isPending && start.variables) ||
      (completion.isPending && platform),
    error: returnError
      ? new ApiError({message: MESSAGE_BY_RETURN_ERROR[returnError]})
      : (start.error ?? completion.error),
    retryCompletion: completion.error?.isTransient
      ? () => completeFlow(completion.variables)
      : undefined,
    pages: completion.data ?? [],
    selectPage: remoteId => completeFlow({...completion.variables, remoteId}),
    cancelPageChoice: completion.reset,
  };
};
