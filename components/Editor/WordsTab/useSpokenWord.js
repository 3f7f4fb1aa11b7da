import {useEffect, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {findSpokenWordId} from '../../../tools/timeline/timeMapping';
import {usePlaybackState} from '../../Preview/usePreviewPlayback';
import {useEditor} from '../EditorContext';

/**
 * Returns the word at the playhead and its sentence's index. A list with `listProps`
 * follows that sentence during playback, until the owner scrolls.
 */
export const useSpokenWord = composition => {
  const {playback} = useEditor();
  const listRef = useRef(null);
  const shouldFollowRef = useRef(true);
  const isMotionReduced = useReducedMotion();
  const isPlaying = usePlaybackState(playback, state => state.isPlaying);
  const spokenWordId = usePlaybackState(playback, ({frame}) =>
    findSpokenWordId(composition, frame),
  );
  const spokenIndex = composition.sentences.findIndex(({words}) =>
    words.some(word => word.id === spokenWordId),
  );

  useEffect(() => {
    shouldFollowRef.current = isPlaying;
  }, [isPlaying]);

  useEffect(() => {
    if (isPlaying && shouldFollowRef.current && spokenIndex >= 0) {
      listRef.current.scrollToIndex({
        index: spokenIndex,
        viewPosition: 0.3,
        animated: !isMotionReduced,
      });
    }
  }, [isPlaying, spokenIndex, isMotionReduced]);

  const listProps = {
    ref: listRef,
    onScrollBeginDrag: () => {
      shouldFollowRef.current = false;
    },
    onLoad: () => {
      if (spokenIndex > 0) {
        listRef.current.scrollToIndex({index: spokenIndex, viewPosition: 0.3});
      }
    },
  };
  return {spokenWordId, spokenIndex, listProps};
};
