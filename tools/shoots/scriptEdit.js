import {getScriptLines, splitPastedScript} from './script';

/** Returns the index of the occurrence of `line` in `lines` that is nearest to `index`. */
const findNearestIndex = (lines, line, index) =>
  lines
    .flatMap((candidate, lineIndex) => (candidate === line ? lineIndex : []))
    .sort(
      (first, second) => Math.abs(first - index) - Math.abs(second - index),
    )[0];

/** A line follows its text. A reworded one keeps its distance from the nearest unchanged line above. */
const mapLineIndex = (oldLines, newLines, index) => {
  if (index === null || newLines.length === 0) {
    return null;
  }
  const newLineSet = new Set(newLines);
  const anchorIndex = oldLines
    .slice(0, index + 1)
    .findLastIndex(line => newLineSet.has(line));
  const shift =
    anchorIndex === -1
      ? 0
      : findNearestIndex(newLines, oldLines[anchorIndex], anchorIndex) -
        anchorIndex;
  return Math.min(index + shift, newLines.length - 1);
};

/** Returns the `script` and `shotList` of a shoot whose script was edited into `text`. */
export const applyScriptEdit = ({script, shotList}, text) => {
  const oldLines = getScriptLines(script);
  const oldLineSet = new Set(oldLines);
  const newLines = text
    .split('\n')
    .flatMap(line => (oldLineSet.has(line) ? line : splitPastedScript(line)));
  return {
    script: newLines.join('\n'),
    shotList: shotList.map(shot => ({
      ...shot,
      scriptLineIndex: mapLineIndex(oldLines, newLines, shot.scriptLineIndex),
    })),
  };
};
