import {
  applyOperations,
  createInputs,
  createWords,
  deleteWords,
  getAudioRange,
  listSourceRanges,
} from '../support/timelineFixtures';

/** Three words without a pause, from the first of `boundsMs` to the last. */
const createFluentInputs = boundsMs =>
  createInputs({
    words: createWords('take', ['Take a seat']).map((word, index) => ({
      ...word,
      cutStartMs: boundsMs[index],
      startMs: boundsMs[index],
      endMs: boundsMs[index + 1],
      cutEndMs: boundsMs[index + 1],
    })),
  });

const deleteFluentWord = (boundsMs, wordId) =>
  applyOperations(createFluentInputs(boundsMs), deleteWords(wordId));

const listAudioRanges = ({timeline}) => timeline.clips.map(getAudioRange);

test('in fluent speech, the picture is cut at the nearest frames', () => {
  const composition = deleteFluentWord([0, 420, 610, 1000], 'take:1');

  expect(listSourceRanges(composition)).toEqual([
    [0, 13],
    [18, 30],
  ]);
});

test('a kept word that is shorter than a frame is captioned', () => {
  const {timeline} = applyOperations(createFluentInputs([0, 385, 415, 1000]));

  const elements = timeline.graphics.flatMap(graphic => graphic.elements);
  expect(elements.map(element => element.text)).toContain('a');
});

test.each([
  ['in the deleted word', 420, 610],
  ['in its neighbours', 410, 620],
  ['at the same time', 385, 415],
])(
  'the sound is cut at the word boundaries when the frames start %s',
  (_, startMs, endMs) => {
    const composition = deleteFluentWord([0, startMs, endMs, 1000], 'take:1');

    expect(listAudioRanges(composition)).toEqual([
      [0, startMs],
      [endMs, 1000],
    ]);
  },
);

test('a cut in a pause has no audio offset', () => {
  const {timeline} = applyOperations(createInputs(), deleteWords('take:2'));

  expect(JSON.stringify(timeline.clips)).not.toContain('OffsetMs');
});

test('the sound of the first kept word starts inside the video', () => {
  const {timeline} = deleteFluentWord([0, 420, 610, 1000], 'take:0');

  expect(timeline.clips).toMatchObject([
    {sourceStartFrame: 12, audioStartOffsetMs: 20},
  ]);
});
