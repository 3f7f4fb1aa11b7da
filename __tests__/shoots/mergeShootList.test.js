import {mergeShootList} from '../../tools/shoots/mergeShootList';

const ITEM = {
  id: 'listed',
  title: 'Listed',
  script: 'Hello.',
  status: 'planned',
  updatedAt: '2027-01-01T09:00:00Z',
};

const createRecord = (id, body, fields) => ({
  id,
  operations: [{type: 'updateShoot', body}],
  updatedAt: '2027-01-02T09:00:00Z',
  ...fields,
});

const listTitles = (records, {filter = 'all', uploads = []} = {}) =>
  mergeShootList({
    items: [ITEM],
    filter,
    records,
    uploads,
    getCachedShoot: () => undefined,
  }).map(shoot => shoot.title);

test('an unsent shoot heads the list', () => {
  expect(listTitles([createRecord('new', {title: 'New'})])).toEqual([
    'New',
    'Listed',
  ]);
});

test("an unsent title replaces the server's", () => {
  expect(listTitles([createRecord('listed', {title: 'Renamed'})])).toEqual([
    'Renamed',
  ]);
});

test('an unsent deletion hides its shoot', () => {
  expect(listTitles([createRecord('listed', {}, {isDeleted: true})])).toEqual(
    [],
  );
});

test('an unsent recap does not wait for a take', () => {
  expect(
    listTitles([createRecord('new', {isRecap: true})], {filter: 'to_record'}),
  ).toEqual(['Listed']);
});

test('a failed upload keeps a shoot listed after another phone deleted it', () => {
  const upload = {
    id: 'take',
    state: 'failed',
    request: {id: 'take', shootId: 'deleted'},
    createdAt: '2027-01-02T09:00:00Z',
  };

  expect(listTitles([], {uploads: [upload]})).toEqual(['', 'Listed']);
});
