import {useCallback, useState} from 'react';

import {containsFrame, findRangeAt} from '../../../tools/timeline/frames';
import {usePlaybackState} from '../../Preview/usePreviewPlayback';
import {useEditor} from '../EditorContext';

/** Selects the range that was last touched, or after a seek the one under the playhead. */
export const useRangeSelection = ranges => {
  const {playback} = useEditor();
  const [touchedId, setTouchedId] = useState(null);
  const playheadId = usePlaybackState(
    playback,
    ({frame}) => findRangeAt(ranges, frame)?.id,
  );
  const findRange = id => ranges.find(range => range.id === id);

  return {
    selectedRange: findRange(touchedId) ?? findRange(playheadId),
    selectRange: setTouchedId,
    clearSelection: useCallback(() => setTouchedId(null), []),
    /** Selects `range` and brings it into the preview. */
    revealRange: range => {
      setTouchedId(range.id);
      if (!containsFrame(range, playback.getState().frame)) {
        playback.seek(range.startFrame + Math.floor(range.frameCount / 2));
      }
    },
  };
};
