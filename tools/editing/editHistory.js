const MAX_UNDO_COUNT = 100;

export const EMPTY_HISTORY = {undoStack: [], redoStack: [], groupKey: null};

/**
 * Records `previousContent` as an undo step. Consecutive changes with the same
 * `groupKey`, such as the values of one slider drag, form a single step.
 */
export const recordChange = (history, previousContent, groupKey = null) =>
  groupKey !== null && groupKey === history.groupKey
    ? history
    : {
        undoStack: [...history.undoStack, previousContent].slice(
          -MAX_UNDO_COUNT,
        ),
        redoStack: [],
        groupKey,
      };

export const closeGroup = history => ({...history, groupKey: null});

export const undoChange = ({content, history}) => ({
  content: history.undoStack.at(-1),
  history: {
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, content],
    groupKey: null,
  },
});

export const redoChange = ({content, history}) => ({
  content: history.redoStack.at(-1),
  history: {
    undoStack: [...history.undoStack, content],
    redoStack: history.redoStack.slice(0, -1),
    groupKey: null,
  },
});
