import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQuery, useQueryClient} from '@tanstack/react-query';

import {getAccountKey} from './accountStorage';
import {useSession} from './SessionContext';

/** Returns [value, setValue, isLoading] for a JSON value that this phone remembers for the account. */
export const usePreference = (name, defaultValue) => {
  const queryClient = useQueryClient();
  const storageKey = getAccountKey(
    useSession().session.userId,
    `preference:${name}`,
  );
  const queryKey = ['preference', name];
  const {data, isPending} = useQuery({
    queryKey,
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(storageKey)),
    staleTime: 'static',
  });
  const setValue = value => {
    queryClient.setQueryData(queryKey, value);
    AsyncStorage.setItem(storageKey, JSON.stringify(value));
  };
  return [data ?? defaultValue, setValue, isPending];
};
