import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {useSharedValue} from 'react-native-reanimated';

import {createPlayback} from '../../tools/playback/playback';
import {useAppStateChange} from '../../tools/useAppStateChange';

/**
 * Returns the playback of `timeline`. The object never changes, so playing renders nothing
 * by itself: animate from its `frameValue`, or read its state with `usePlaybackState`.
 */
export const usePreviewPlayback = timeline => {
  const frameValue = useSharedValue(0);
  const [playback] = useState(() => {
    const store = createPlayback();
    store.subscribe(({frame}) => frameValue.set(frame));
    return {...store, frameValue};
  });

  useLayoutEffect(() => playback.setTimeline(timeline), [playback, timeline]);
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  useAppStateChange(playback.pause);

  return playback;
};

/** Renders again only when the result of `selectValue(state)` changes identity. */
export const usePlaybackState = (playback, selectValue) =>
  useSyncExternalStore(playback.subscribe, () =>
    selectValue(playback.getState()),
  );
