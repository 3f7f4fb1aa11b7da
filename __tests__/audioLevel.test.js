import {isSilentPeak} from '../tools/recording/audioLevel';

test.each([
  [-50.1, true],
  [-50, false],
  [null, false],
])('isSilentPeak(%s) is %s', (peakDb, expected) => {
  expect(isSilentPeak(peakDb)).toBe(expected);
});
