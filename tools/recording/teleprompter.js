/** Returns the scroll rate in points a second, from the measured height of the wrapped script. */
export const getScrollRate = ({paceWpm, wordCount, textHeight, lineHeight}) => {
  if (wordCount === 0) {
    return 0;
  }
  const wordsPerLine = wordCount / (textHeight / lineHeight);
  return ((paceWpm / 60) * lineHeight) / wordsPerLine;
};

/** Moves `offset` by `distance`, within the script. */
export const moveScrollOffset = (offset, distance, textHeight) => {
  'worklet';
  return Math.min(Math.max(offset + distance, 0), textHeight);
};
