import {createPlayback} from '../../tools/playback/playback';
import {listSegments} from '../../tools/playback/segments';
import {addBroll} from '../../tools/timeline/broll';
import {composeEdit} from '../../tools/timeline/composition';
import {updateCaptions} from '../../tools/timeline/edit';
import {isPhoto} from '../../tools/timeline/frames';
import {
  applyOperations,
  createAsset,
  createInputs,
  deleteWords,
} from '../support/timelineFixtures';

const TICK_MS = 16;

/** Acts as the preview's views: gives each slot a fake player, and drives time tick by tick. */
const createHarness = (
  inputs,
  composition,
  {loadDurationMs = 50, startDelayMs = 0} = {},
) => {
  let nowMs = 0;
  let pendingTick = null;
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation(callback => {
    pendingTick = callback;
    return 1;
  });
  const playback = createPlayback();
  const slots = [playback.mainTrack, playback.brollTrack].flatMap(track =>
    [0, 1].map(index => ({track, index})),
  );
  const samples = [];

  const createPlayer = assetId => ({
    assetId,
    status: 'loading',
    loadTimeMs: nowMs + loadDurationMs,
    currentTime: 0,
    duration:
      inputs.assets.find(asset => asset.id === assetId).durationMs / 1000,
    playing: false,
    play() {
      this.playing = true;
      this.startTimeMs = nowMs + startDelayMs;
    },
    pause() {
      this.playing = false;
    },
  });

  const updateSlot = slot => {
    const assetId = slot.track.getSegment(slot.index)?.assetId;
    if (assetId !== slot.player?.assetId) {
      slot.detachPlayer?.();
      slot.player = createPlayer(assetId);
      slot.detachPlayer = slot.track.attachPlayer(slot.index, slot.player);
    }
    const {player} = slot;
    if (player?.status === 'loading' && nowMs >= player.loadTimeMs) {
      player.status = 'readyToPlay';
      playback.requestTick();
    }
    if (player?.playing && nowMs > player.startTimeMs) {
      player.currentTime = Math.min(
        player.currentTime + TICK_MS / 1000,
        player.duration,
      );
    }
  };

  const getVisiblePlayer = (track = playback.mainTrack) =>
    slots.find(
      slot =>
        slot.track === track &&
        track.isSlotVisible(slot.index, playback.getState().frame),
    )?.player;

  const advanceTime = durationMs => {
    for (const endMs = nowMs + durationMs; nowMs < endMs; nowMs += TICK_MS) {
      slots.forEach(updateSlot);
      const runTick = pendingTick;
      pendingTick = null;
      runTick?.(nowMs);
      const player = getVisiblePlayer();
      samples.push({
        ...playback.getState(),
        assetId: player?.assetId,
        sourceFrame: Math.floor(player?.currentTime * 30),
      });
    }
  };

  const showComposition = ({timeline}) => {
    const {main, broll} = listSegments(timeline, inputs.assets);
    playback.mainTrack.setSegments(
      main.filter(segment => !isPhoto(segment.asset)),
    );
    playback.brollTrack.setSegments(
      broll.filter(segment => !isPhoto(segment.asset)),
    );
    playback.setTimeline(timeline);
  };

  /** Returns what showed on each tick while playing. */
  const playFor = durationMs => {
    samples.length = 0;
    playback.play();
    advanceTime(durationMs);
    return samples.filter(sample => sample.isPlaying);
  };

  showComposition(composition);
  advanceTime(2 * loadDurationMs + 500);
  return {
    playback,
    advanceTime,
    playFor,
    showComposition,
    getVisiblePlayer,
    isTicking: () => pendingTick !== null,
  };
};

const createHarnessWithCut = options => {
  const inputs = createInputs();
  return createHarness(
    inputs,
    applyOperations(inputs, deleteWords('take:2')),
    options,
  );
};

const createHarnessWithBroll = (asset, startFrame) => {
  const inputs = createInputs({
    assets: [
      createAsset('take'),
      createAsset('shot', {role: 'broll', ...asset}),
    ],
  });
  return createHarness(
    inputs,
    applyOperations(inputs, composition =>
      addBroll(composition, {id: 'broll', assetId: 'shot', startFrame}),
    ),
  );
};

afterEach(() => jest.restoreAllMocks());

test('a deleted word is never played', () => {
  const sourceFrames = createHarnessWithCut()
    .playFor(4000)
    .map(sample => sample.sourceFrame);

  expect(sourceFrames.filter(frame => frame >= 24 && frame < 36)).toEqual([]);
  expect(sourceFrames).toEqual(expect.arrayContaining([23, 36, 95]));
});

test('a cut adds no delay', () => {
  const samples = createHarnessWithCut().playFor(4000);

  expect(samples.length * TICK_MS).toBeLessThanOrEqual(2800);
});

test('a player that starts late still plays its clip to the end', () => {
  const samples = createHarnessWithCut({startDelayMs: 200}).playFor(4000);

  expect(samples.map(sample => sample.sourceFrame)).toContain(23);
});

test('each tick shows the right take, even when the next one loads slowly', () => {
  const assets = ['first', 'second', 'third'].map(id =>
    createAsset(id, {durationMs: 500}),
  );
  const inputs = createInputs({words: [], assets});

  const samples = createHarness(inputs, composeEdit(inputs), {
    loadDurationMs: 900,
  }).playFor(4000);

  expect(samples.at(-1).frame).toBe(44);
  expect(
    samples.filter(
      ({frame, assetId}) => assetId !== assets[Math.floor(frame / 15)].id,
    ),
  ).toEqual([]);
});

test('it plays through a photo past the last word to the very end', () => {
  const {playback, playFor} = createHarnessWithBroll({kind: 'photo'}, 90);

  playFor(7000);

  expect(playback.getState()).toMatchObject({frame: 179, isPlaying: false});
});

test('the main footage holds its last frame in silence under later b-roll', () => {
  const {playFor, getVisiblePlayer} = createHarnessWithBroll(
    {kind: 'photo'},
    90,
  );

  const samples = playFor(4000);

  expect(samples.at(-1).sourceFrame).toBe(95);
  expect(getVisiblePlayer().playing).toBe(false);
});

test('b-roll plays in step with the clock', () => {
  const {playback, playFor, getVisiblePlayer} = createHarnessWithBroll({}, 30);

  playFor(2000);

  expect(getVisiblePlayer(playback.brollTrack).currentTime).toBeCloseTo(1, 1);
});

test('play at the end starts again', () => {
  const {playFor} = createHarnessWithCut();
  playFor(4000);

  expect(playFor(500)[0].frame).toBe(0);
});

test('a seek shows the source frame after the cut', () => {
  const {playback, advanceTime, getVisiblePlayer} = createHarnessWithCut();

  playback.seek(30);
  advanceTime(200);

  expect(Math.floor(getVisiblePlayer().currentTime * 30)).toBe(42);
});

test('two seeks to one frame differ, so that iOS ignores neither', () => {
  const {playback, advanceTime, getVisiblePlayer} = createHarnessWithCut();

  const [firstTime, , secondTime] = [5, 10, 5].map(frame => {
    playback.seek(frame);
    advanceTime(200);
    return getVisiblePlayer().currentTime;
  });

  expect(secondTime).not.toBe(firstTime);
  expect(Math.floor(secondTime * 30)).toBe(5);
});

test('a paused preview stops ticking', () => {
  expect(createHarnessWithCut().isTicking()).toBe(false);
});

test('it pauses when the system pauses the player', () => {
  const {playback, playFor, advanceTime, getVisiblePlayer} =
    createHarnessWithCut();
  playFor(300);

  getVisiblePlayer().pause();
  advanceTime(1000);

  expect(playback.getState().isPlaying).toBe(false);
});

test('the playhead stays on its footage when an earlier word is cut', () => {
  const inputs = createInputs();
  const {playback, showComposition} = createHarness(
    inputs,
    composeEdit(inputs),
  );
  playback.seek(50);

  showComposition(applyOperations(inputs, deleteWords('take:0')));

  expect(playback.getState().frame).toBe(38);
});

test('a caption change does not interrupt playing', () => {
  const inputs = createInputs();
  const {playFor, showComposition, advanceTime, getVisiblePlayer} =
    createHarness(inputs, composeEdit(inputs));
  playFor(500);
  const pause = jest.spyOn(getVisiblePlayer(), 'pause');

  showComposition(
    applyOperations(inputs, ({edit}) => updateCaptions(edit, {sizePt: 30})),
  );
  advanceTime(500);

  expect(pause).not.toHaveBeenCalled();
});
