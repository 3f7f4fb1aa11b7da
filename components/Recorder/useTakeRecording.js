import {useNavigation, usePreventRemove} from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import {useEffect, useRef, useState} from 'react';

import {useToast} from '../../tools/ToastContext';
import {useUploads} from '../../tools/uploads/UploadsContext';
import {useAppStateChange} from '../../tools/useAppStateChange';
import {useCountdown} from '../../tools/useCountdown';

const COUNTDOWN_SECONDS = 3;

/**
 * Records one take, queues its upload with `takeFields`, and opens its review.
 * `phase` is idle, countdown, recording, saving or saveFailed. `discardPrompt` is
 * {onConfirm, onClose} while leaving would lose a take that failed to save.
 */
export const useTakeRecording = ({takeFields, limits}) => {
  const navigation = useNavigation();
  const {enqueueUpload} = useUploads();
  const {showToast} = useToast();
  const viewfinderRef = useRef(null);
  const recordedFileRef = useRef(null);
  const [phase, setPhase] = useState('idle');
  const [savedAssetId, setSavedAssetId] = useState(null);
  const [deferredAction, setDeferredAction] = useState(null);
  const {shootId} = takeFields;

  const saveTake = async () => {
    setPhase('saving');
    try {
      setSavedAssetId(
        await enqueueUpload({
          ...takeFields,
          ...recordedFileRef.current,
          kind: 'take',
          isKept: false,
        }),
      );
    } catch {
      setPhase('saveFailed');
    }
  };

  const recordTake = async () => {
    setPhase('recording');
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    const startTime = Date.now();
    try {
      const file = await viewfinderRef.current.recordTake(limits);
      recordedFileRef.current = {...file, durationMs: Date.now() - startTime};
    } catch {
      setPhase('idle');
      setDeferredAction(null);
      showToast(
        "The camera stopped and that take couldn't be saved. Please try again.",
      );
      return;
    }
    await saveTake();
  };

  const [countdownSeconds, setCountdownSeconds] = useCountdown(0, recordTake);

  const startCountdown = () => {
    Haptics.selectionAsync();
    setPhase('countdown');
    setCountdownSeconds(COUNTDOWN_SECONDS);
  };

  const stopTake = () => {
    if (phase === 'countdown') {
      setCountdownSeconds(0);
      setPhase('idle');
    } else if (phase === 'recording') {
      setPhase('saving');
      viewfinderRef.current.stopTake();
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    }
  };

  // iOS discards a recording that the system interrupts, so the app ends it first.
  useAppStateChange(isActive => {
    if (!isActive) {
      stopTake();
    }
  });

  const isTakeUnsaved =
    ['recording', 'saving', 'saveFailed'].includes(phase) && !savedAssetId;
  usePreventRemove(isTakeUnsaved, ({data}) => {
    setDeferredAction(data.action);
    stopTake();
  });

  useEffect(() => {
    if (savedAssetId && deferredAction) {
      showToast('Your take is saved under Footage.');
      navigation.dispatch(deferredAction);
    } else if (savedAssetId) {
      navigation.replace('TakeReview', {shootId, assetId: savedAssetId});
    }
  }, [savedAssetId, deferredAction, navigation, shootId, showToast]);

  const discardPrompt =
    phase === 'saveFailed' && deferredAction
      ? {
          onConfirm: () => navigation.dispatch(deferredAction),
          onClose: () => setDeferredAction(null),
        }
      : null;

  return {
    viewfinderRef,
    phase,
    countdownSeconds,
    startCountdown,
    stopTake,
    saveTake,
    discardPrompt,
  };
};
