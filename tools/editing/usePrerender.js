import {useEffect, useEffectEvent} from 'react';

import {requestPrerender} from '../api/renders';
import {useIsOnline} from '../connectivity';
import {useApi} from '../SessionContext';

export const PRERENDER_DEBOUNCE_MS = 3000;

/** Asks the server to render ahead once the timeline's `fingerprint` has stopped changing. */
export const usePrerender = ({shootId, timeline, fingerprint, isExported}) => {
  const api = useApi();
  const isOnline = useIsOnline();
  const shouldPrerender =
    Boolean(timeline && fingerprint) && isOnline && !isExported;

  // A refused or lost request only makes the export slower.
  const sendRequest = useEffectEvent(() =>
    requestPrerender(api, shootId, timeline).catch(() => {}),
  );

  useEffect(() => {
    if (!shouldPrerender) {
      return undefined;
    }
    const timer = setTimeout(() => sendRequest(), PRERENDER_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [shouldPrerender, fingerprint]);
};
