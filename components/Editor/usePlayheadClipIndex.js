import {usePlaybackState} from '../Preview/usePreviewPlayback';
import {useEditor} from './EditorContext';

/** Returns the index of the main clip that the preview shows, or -1 without main footage. */
export const usePlayheadClipIndex = ({clips}) =>
  usePlaybackState(useEditor().playback, ({frame}) =>
    clips.findLastIndex(clip => clip.startFrame <= frame),
  );
