import {useMutation, useQueryClient} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';

import {createRender, getRenderKey} from '../api/renders';
import {refetchShoot, updateCachedShoot} from '../api/shoots';
import {usePaidAction} from '../billing/usePaidAction';
import {useApi} from '../SessionContext';
import {useEditStore} from './EditsContext';
import {
  getTimelineFingerprint,
  useTimelineFingerprint,
} from './useTimelineFingerprint';

/** Returns the `mutation` that exports `composition`, and how the latest render relates to it. */
export const useExport = ({shoot, composition}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const store = useEditStore();
  const {cost, appendCost, runPaidAction} = usePaidAction('render');
  const {edit, timeline, coverFrame} = composition;
  const fingerprint = useTimelineFingerprint(timeline);

  const mutation = useMutation({
    // Resolves with undefined on a conflict, or when the owner leaves Plans without enough credits.
    mutationFn: async () => {
      store.initializeContent(shoot.id, edit);
      const {version, conflictingCopy, sendError} = await store.flushChanges(
        shoot.id,
      );
      if (sendError) {
        throw sendError;
      }
      if (conflictingCopy) {
        return undefined;
      }
      const body = {
        id: randomUUID(),
        editVersion: version,
        fingerprint: await getTimelineFingerprint(timeline),
        timeline,
        coverFrame,
      };
      return runPaidAction(() => createRender(api, shoot.id, body));
    },
    onSuccess: async latestRender => {
      if (latestRender) {
        queryClient.setQueryData(getRenderKey(latestRender.id), latestRender);
        await updateCachedShoot(queryClient, shoot.id, cached => ({
          ...cached,
          latestRender,
        }));
        refetchShoot(queryClient, shoot.id);
      }
    },
  });

  const {latestRender} = shoot;
  const isExported =
    Boolean(fingerprint) &&
    latestRender?.fingerprint === fingerprint &&
    latestRender.state !== 'failed';
  return {
    mutation,
    cost,
    appendCost,
    disabledReason: composition.exportDisabledReason,
    fingerprint,
    isExported,
    hasUnexportedChanges: Boolean(fingerprint && timeline) && !isExported,
  };
};
