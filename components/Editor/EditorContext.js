import {createRequiredContext} from '../../tools/createRequiredContext';

/** `playback` and the actions of useEdit. The value never changes, so memoised rows can read it. */
export const [EditorContext, useEditor] = createRequiredContext('Editor');
