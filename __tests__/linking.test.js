import {isPathOpen, linking} from '../components/Navigation/linking';

const listRouteNames = path =>
  linking.getStateFromPath(path, linking.config).routes.map(({name}) => name);

test.each([
  ['/shoots/1', ['Tabs', 'ShootPlan']],
  ['/shoots/1/editor', ['Tabs', 'ShootPlan', 'Editor']],
  ['/plans', ['Tabs', 'Plans']],
])('a link to %s opens the stack %j', (path, expectedNames) => {
  expect(listRouteNames(path)).toEqual(expectedNames);
});

test('no path is open before the navigator has mounted', () => {
  expect(isPathOpen('/calendar')).toBe(false);
});
