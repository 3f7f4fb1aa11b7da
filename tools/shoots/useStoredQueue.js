import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useSession} from '../SessionContext';
import {useToast} from '../ToastContext';
import {createRecordStore} from './recordStore';

const WRITE_ERROR_MESSAGE =
  'This phone is out of space. Keep Takelark open and online until your work is sent.';

/**
 * Creates the account's queue `name`, and resumes it on launch, on reconnection
 * and in the foreground. Returns null until its records are loaded.
 */
export const useStoredQueue = (name, createQueue) => {
  const {api, session} = useSession();
  const queryClient = useQueryClient();
  const {showToast} = useToast();
  const [isLoaded, setIsLoaded] = useState(false);
  const [queue] = useState(() => {
    const store = createRecordStore({
      userId: session.userId,
      name,
      onWriteError: () => showToast(WRITE_ERROR_MESSAGE),
    });
    return createQueue({api, queryClient, store});
  });

  useEffect(() => {
    queue.loadQueue().finally(() => setIsLoaded(true));
  }, [queue]);

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    const resumeIfAvailable = isAvailable => {
      if (isAvailable) {
        queue.resumeQueue();
      }
    };
    const subscriptions = [onlineManager, focusManager].map(manager =>
      manager.subscribe(resumeIfAvailable),
    );
    queue.resumeQueue();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queue.stopQueue();
    };
  }, [queue, isLoaded]);

  return isLoaded ? queue : null;
};
