import {
  getDraggedRange,
  listVisibleOffsets,
} from '../../components/Editor/Filmstrip/geometry';

const RANGE = {startFrame: 60, frameCount: 90};

const dragRange = (part, offsetFrames, playheadFrame = 1000) =>
  getDraggedRange({range: RANGE, part, offsetFrames, playheadFrame});

test('a moved range stops at frame 0 and keeps its length', () => {
  expect(dragRange('body', -100)).toEqual({startFrame: 0, frameCount: 90});
});

test('trimming the start leaves the end where it is', () => {
  expect(dragRange('start', 30)).toEqual({startFrame: 90, frameCount: 60});
});

test('the end cannot be dragged past the start', () => {
  expect(dragRange('end', -200)).toEqual({startFrame: 60, frameCount: 10});
});

test('an edge near the playhead snaps to it', () => {
  expect(dragRange('body', 38, 100).startFrame).toBe(100);
});

test('a ten-minute clip lists only the tiles in view', () => {
  const clip = {startFrame: 0, frameCount: 18_000};

  expect(
    listVisibleOffsets(clip, 20, {startFrame: 9010, frameCount: 40}),
  ).toEqual([9000, 9020, 9040]);
});

test('a range out of view lists no tiles', () => {
  expect(
    listVisibleOffsets(RANGE, 20, {startFrame: 500, frameCount: 40}),
  ).toEqual([]);
});
