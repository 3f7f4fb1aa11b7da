import {useEffect} from 'react';

import {useIsOnline} from '../../tools/connectivity';
import {useServices} from '../../tools/ServicesContext';
import {isSilentAsset} from '../../tools/shoots/shootModel';
import {useUploads} from '../../tools/uploads/UploadsContext';

/** Returns silent, audible, checking or unchecked. The server's peak replaces the phone's. */
export const useSoundCheck = take => {
  const {audioMeter} = useServices();
  const {setDevicePeak} = useUploads();
  const isOnline = useIsOnline();
  const isPeakKnown = take.audioPeakDb !== null;

  useEffect(() => {
    if (isPeakKnown || !take.localUri) {
      return undefined;
    }
    const controller = new AbortController();
    audioMeter
      .measurePeak(take.localUri, controller.signal)
      .catch(() => null)
      .then(peakDb => {
        if (peakDb !== null) {
          setDevicePeak(take.id, peakDb);
        }
      });
    return () => controller.abort();
  }, [audioMeter, isPeakKnown, setDevicePeak, take.id, take.localUri]);

  if (isSilentAsset(take)) {
    return 'silent';
  }
  if (isPeakKnown) {
    return 'audible';
  }
  return isOnline && take.status !== 'failed' ? 'checking' : 'unchecked';
};
