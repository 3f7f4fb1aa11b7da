import {useEffect, useMemo, useState} from 'react';

import {createApiClient} from './api/client';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';

const [SessionContext, useSession] = createRequiredContext('Session');

/** Holds the session, {token, userId} or null, and the API client that uses it. */
export const SessionProvider = ({children}) => {
  const {apiUrl, sessionStore, crashReporter} = useServices();
  // Undefined until the stored session has been read.
  const [session, setSession] = useState(undefined);
  const [deletedUserId, setDeletedUserId] = useState(null);

  useEffect(() => {
    // Android cannot decrypt a value that was restored from another device.
    sessionStore.loadSession().then(setSession, () => setSession(null));
  }, [sessionStore]);

  useEffect(() => {
    crashReporter.setUserId(session?.userId ?? null);
  }, [crashReporter, session]);

  const value = useMemo(() => {
    const startSession = async newSession => {
      await sessionStore.saveSession(newSession);
      setSession(newSession);
    };
    const endSession = async () => {
      // A late 401 for an earlier session must not end the current one.
      const storedSession = await sessionStore.loadSession();
      if (storedSession?.token === session?.token) {
        await sessionStore.clearSession();
        setSession(null);
      }
    };
    // useDeletedAccountCleanup ends a deleted account's session, once it has cleared the phone.
    const handleUnauthorized = errorCode =>
      errorCode === 'account_deleted'
        ? setDeletedUserId(session.userId)
        : endSession();
    const api = createApiClient({
      baseUrl: apiUrl,
      token: session?.token,
      onUnauthorized: handleUnauthorized,
    });
    const isAccountDeleted = session?.userId === deletedUserId;
    return {session, api, isAccountDeleted, startSession, endSession};
  }, [apiUrl, deletedUserId, session, sessionStore]);

  return session === undefined ? null : (
    <SessionContext value={value}>{children}</SessionContext>
  );
};

/** @returns {ReturnType<typeof createApiClient>} */
export const useApi = () => useSession().api;

export {useSession};
