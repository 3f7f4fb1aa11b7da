import {listSentenceRanges} from '../../tools/editing/sentenceRanges';
import {composeEdit} from '../../tools/timeline/composition';
import {createInputs, WORD_FRAME_COUNT} from '../support/timelineFixtures';

test('the filmstrip lists only the sentences that play', () => {
  const sentences = [
    'We bake.',
    {text: 'Come', cutReason: 'false_start'},
    'Come in today.',
  ];

  const ranges = listSentenceRanges(
    composeEdit(createInputs({sentences})).spans,
  );

  expect(ranges).toEqual([
    {startFrame: 0, frameCount: 2 * WORD_FRAME_COUNT, text: 'We bake.'},
    {
      startFrame: 2 * WORD_FRAME_COUNT,
      frameCount: 3 * WORD_FRAME_COUNT,
      text: 'Come in today.',
    },
  ]);
});
