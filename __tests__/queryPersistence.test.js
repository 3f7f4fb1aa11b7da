import {createPersistOptions} from '../tools/queryPersistence';

/** Stores one query for each entry, oldest first, and resolves with the names that are restored. */
const listRestoredNames = async lengthsByName => {
  const {persister} = createPersistOptions('owner');
  const queries = Object.entries(lengthsByName).map(
    ([name, length], index) => ({
      queryKey: [name],
      state: {data: 'x'.repeat(length), dataUpdatedAt: index},
    }),
  );
  await persister.persistClient({clientState: {queries}});
  const {clientState} = await persister.restoreClient();
  return clientState.queries.map(query => query.queryKey[0]);
};

test('a full cache drops its oldest query', async () => {
  expect(await listRestoredNames({old: 600_000, new: 600_000})).toEqual([
    'new',
  ]);
});

test('a full cache keeps the brand', async () => {
  expect(await listRestoredNames({brand: 600_000, new: 600_000})).toEqual([
    'brand',
  ]);
});

test('an oversized query does not evict older ones', async () => {
  expect(await listRestoredNames({old: 10, new: 2_000_000})).toEqual(['old']);
});
