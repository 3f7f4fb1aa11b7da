import {renderHook} from '@testing-library/react-native';

import {requestPrerender} from '../../tools/api/renders';
import {
  PRERENDER_DEBOUNCE_MS,
  usePrerender,
} from '../../tools/editing/usePrerender';

jest.mock('../../tools/SessionContext', () => ({useApi: () => 'api'}));
jest.mock('../../tools/api/renders', () => ({
  requestPrerender: jest.fn(async () => {}),
}));

const createProps = (frameCount, overrides) => ({
  shootId: 'shoot-1',
  timeline: {frameCount},
  fingerprint: `hash-${frameCount}`,
  isExported: false,
  ...overrides,
});

const renderPrerender = initialProps =>
  renderHook(usePrerender, {initialProps});

beforeEach(() => {
  jest.useFakeTimers();
  requestPrerender.mockClear();
});
afterEach(() => jest.useRealTimers());

test('only the last of several quick changes is prerendered', () => {
  const {rerender} = renderPrerender(createProps(90));
  jest.advanceTimersByTime(PRERENDER_DEBOUNCE_MS - 1);

  rerender(createProps(60));
  jest.advanceTimersByTime(PRERENDER_DEBOUNCE_MS);

  expect(requestPrerender.mock.calls).toEqual([
    ['api', 'shoot-1', {frameCount: 60}],
  ]);
});

test('an equal timeline is not sent twice', () => {
  const {rerender} = renderPrerender(createProps(90));
  jest.advanceTimersByTime(PRERENDER_DEBOUNCE_MS);

  rerender(createProps(90));
  jest.advanceTimersByTime(PRERENDER_DEBOUNCE_MS);

  expect(requestPrerender).toHaveBeenCalledTimes(1);
});

test('an exported timeline is not prerendered', () => {
  renderPrerender(createProps(90, {isExported: true}));

  jest.advanceTimersByTime(PRERENDER_DEBOUNCE_MS);

  expect(requestPrerender).not.toHaveBeenCalled();
});
