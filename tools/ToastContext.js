import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {createRequiredContext} from './createRequiredContext';

const TOAST_DURATION_MS = 5000;

const [ToastActionsContext, useToast] = createRequiredContext('ToastActions');
const [CurrentToastContext, useCurrentToast] =
  createRequiredContext('CurrentToast');

export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      /** `action` is an optional {title, onPress}, such as Undo. */
      showToast: (message, action) => setToast({message, action}),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(actions.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
};

export {useCurrentToast, useToast};
