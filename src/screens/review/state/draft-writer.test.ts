import { createDraftWriter } from './draft-writer';

function createFixture() {
  const updateDrafts = jest.fn().mockResolvedValue(undefined);
  return { updateDrafts, writer: createDraftWriter({ updateDrafts }) };
}

test('keystrokes during a write are persisted as one later write', async () => {
  const { updateDrafts, writer } = createFixture();
  updateDrafts.mockImplementationOnce(async () => {
    for (const title of ['ab', 'abc']) writer.enqueueWrite({ draftIds: ['first'], changes: { title } });
  });
  writer.enqueueWrite({ draftIds: ['first'], changes: { title: 'a' } });

  expect(await writer.flushWrites()).toBe(true);

  expect(updateDrafts.mock.calls.map(([, changes]) => changes.title)).toEqual(['a', 'abc']);
});

test('writes of another draft, another property or a timing are all persisted', async () => {
  const { updateDrafts, writer } = createFixture();
  const writes = [
    { draftIds: ['first'], changes: { title: 'a' } },
    { draftIds: ['second'], changes: { title: 'b' } },
    { draftIds: ['second'], changes: { notes: 'c' } },
    { draftIds: ['second'], changes: { start: '2027-03-10' } },
    { draftIds: ['second'], changes: { start: '2027-03-11' } },
  ];
  writes.forEach(writer.enqueueWrite);

  await writer.flushWrites();

  expect(updateDrafts.mock.calls).toEqual(writes.map(({ draftIds, changes }) => [draftIds, changes, undefined]));
});

test('a failed write is repeated before later writes', async () => {
  const { updateDrafts, writer } = createFixture();
  updateDrafts.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  for (const draftId of ['first', 'second']) writer.enqueueWrite({ draftIds: [draftId], changes: { title: 'a' } });

  expect(await writer.flushWrites()).toBe(false);
  expect(await writer.flushWrites()).toBe(true);

  expect(updateDrafts.mock.calls.flatMap(([draftIds]) => draftIds)).toEqual(['first', 'first', 'second']);
});
