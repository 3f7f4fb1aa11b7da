import {useLinkTo} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from './ServicesContext';
import {useSession} from './SessionContext';
import {useToast} from './ToastContext';

/** Applies Push messages. `isPathOpen` suppresses a notice about the screen in view. */
export const useLiveUpdates = isPathOpen => {
  const {push} = useServices();
  const {session} = useSession();
  const {showToast} = useToast();
  const queryClient = useQueryClient();
  const openLink = useLinkTo();

  const handleMessage = useEffectEvent(
    ({type, queryKey, message, linkPath}) => {
      if (type === 'change') {
        queryClient.invalidateQueries({queryKey});
      } else if (!isPathOpen(linkPath)) {
        showToast(message, {title: 'Open', onPress: () => openLink(linkPath)});
      }
    },
  );

  useEffect(() => {
    const unsubscribe = push.onMessage(message => handleMessage(message));
    push.register(session.token);
    return () => {
      unsubscribe();
      push.unregister();
    };
  }, [push, session.token]);
};
