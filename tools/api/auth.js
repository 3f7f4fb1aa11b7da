import {useMutation} from '@tanstack/react-query';

import {useApi, useSession} from '../SessionContext';

export const useRequestCode = () => {
  const api = useApi();
  return useMutation({
    mutationFn: email => api.POST('/auth/code', {body: {email}}),
  });
};

export const useVerifyCode = () => {
  const {api, startSession} = useSession();
  return useMutation({
    mutationFn: async body =>
      startSession((await api.POST('/auth/verify', {body})).data),
  });
};
