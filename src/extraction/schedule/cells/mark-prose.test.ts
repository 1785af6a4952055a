import { extractSchedule } from '../../../../test/support/typeset-schedule';

test('keeps the titles and dates of talks that read like sentences', () => {
  const events = extractSchedule(`
    How to build a robot that can fold your
    laundry
    Feb 9, 6pm

    Why quantum computers are hard to build and
    what to do about it
    Feb 16, 6pm`);
  expect(events?.map(({ start }) => start.slice(5))).toEqual(['02-09T18:00', '02-16T18:00']);
  expect(events?.[0]?.title).toBe('How to build a robot that can fold your laundry');
});

test('ignores the dates of a narrow paragraph beside a list', () => {
  const events = extractSchedule(`
    Join us all summer        June 8      Magic Show       2 PM
    long for stories,
    crafts and prizes.        June 15     Reptile Visit    2 PM
    Registration opens
    on June 1 and ends        June 22     Puppet Theater   11 AM
    July 30.`);
  expect(events?.map(({ title }) => title)).toEqual(['Magic Show', 'Reptile Visit', 'Puppet Theater']);
});

test('does not take the period of "a.m." for the end of a sentence', () => {
  const text =
    'Schedule for March 6\nWelcome, 9 a.m.\nKnow Your Rights, 10 a.m.\nWhere We Are Now, 11 a.m.\nPanel, 1 p.m.';
  expect(extractSchedule(text)).toHaveLength(4);
});
