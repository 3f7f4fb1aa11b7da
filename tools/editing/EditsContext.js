import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';

import {createEditsApi} from '../api/edits';
import {createRequiredContext} from '../createRequiredContext';
import {useSession} from '../SessionContext';
import {createEditStorage} from './editStorage';
import {createEditStore} from './editStore';

const [EditsContext, useEditStore] = createRequiredContext('Edits');

/** Restores the account's Edits and keeps sending their changes on every screen. */
export const EditsProvider = ({children}) => {
  const {session, api} = useSession();
  const [store] = useState(() =>
    createEditStore({
      storage: createEditStorage(session.userId),
      server: createEditsApi(api),
    }),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    store.start().then(() => setIsRestored(true));
    const unsubscribeOnline = onlineManager.subscribe(store.flushAllChanges);
    const unsubscribeFocus = focusManager.subscribe(store.flushAllChanges);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      store.stop();
    };
  }, [store]);

  return isRestored && <EditsContext value={store}>{children}</EditsContext>;
};

/** Returns the number of shoots with changes that the server does not have. */
export const useUnsentEditCount = () => {
  const store = useEditStore();
  return useSyncExternalStore(store.subscribe, store.countUnsentRecords);
};

export {useEditStore};
