import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `listener` with true when the app comes to the foreground, and false when it leaves. */
export const useAppStateChange = listener => {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      notifyListener(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
};
