// A step is {content, swappedAssetIds?}. It restores `content`. The order of assets belongs to
// the shoot, so a step that swapped two of them names them, to be swapped again.
const MAX_UNDO_COUNT = 100;

export const EMPTY_HISTORY = {undoStack: [], redoStack: [], groupKey: null};

/** Consecutive changes with one `groupKey`, such as the values of a slider drag, form a single step. */
export const addUndoStep = (history, step, groupKey = null) =>
  groupKey !== null && groupKey === history.groupKey
    ? history
    : {
        undoStack: [...history.undoStack, step].slice(-MAX_UNDO_COUNT),
        redoStack: [],
        groupKey,
      };

export const closeGroup = history => ({...history, groupKey: null});

/** Returns the `step` to apply, and the `history` in which redo reverts it. */
export const popUndoStep = ({content, history: {undoStack, redoStack}}) => {
  const step = undoStack.at(-1);
  const history = {
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, {...step, content}],
    groupKey: null,
  };
  return {step, history};
};

export const popRedoStep = ({content, history: {undoStack, redoStack}}) => {
  const step = redoStack.at(-1);
  const history = {
    undoStack: [...undoStack, {...step, content}],
    redoStack: redoStack.slice(0, -1),
    groupKey: null,
  };
  return {step, history};
};
