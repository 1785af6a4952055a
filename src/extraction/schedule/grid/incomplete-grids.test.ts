import { extractSchedule } from '../../../../test/support/typeset-schedule';

/** Returns the title, date and hours of each event, and a question mark if its start is flagged. */
function summarizeSlots(text: string) {
  return extractSchedule(text)?.map(
    ({ title, start, end, fields }) => `${title} ${start.slice(5)}/${end.slice(11)}${fields.start.reason ? '?' : ''}`,
  );
}

describe('a first or last day without a header', () => {
  test('is restored from the slots of its column', () => {
    const slots = summarizeSlots(`
                           Tuesday     Wednesday   Thursday
      9:00     Maths       Drama       Music       Latin       Art

      10:00    Chess       Dance       Maths       Art         Music`);
    expect(slots).toHaveLength(10);
    expect(slots).toEqual(expect.arrayContaining(['Chess 01-11T10:00/11:00', 'Art 01-15T09:00/10:00']));
  });

  const ROWS = `
               9:00-10:00   10:00-11:00
               Maths        Drama

      Tue      Chess        Dance

      Wed      Latin        Art

      Thu      Music        French
`;

  test('is restored from the slots of its row', () => {
    expect(summarizeSlots(`${ROWS}\n               Biology      History`)).toEqual(
      expect.arrayContaining(['Maths 01-11T09:00/10:00', 'History 01-15T10:00/11:00']),
    );
  });

  test('is not inferred from a footer', () => {
    expect(summarizeSlots(`${ROWS}\n               Call us      to register`)).toHaveLength(8);
  });

  test('is not inferred from a column of roles beside shifts', () => {
    const slots = summarizeSlots(`
                          Tuesday     Wednesday   Thursday
      Ana     Cashier     9am-5pm     9am-5pm     1pm-9pm

      Ben     Baker       6am-2pm     6am-2pm     6am-2pm`);
    expect(slots?.map((slot) => /01-(\d+)/.exec(slot)?.[1])).toEqual(['12', '13', '14', '12', '13', '14']);
  });
});

describe('an axis of numbers', () => {
  test('takes the times of its rows from a legend of periods', () => {
    const slots = summarizeSlots(`
      Period   Monday      Tuesday     Wednesday
      1        Maths       Drama       Music

      2        Chess       Dance       Maths

      3        Latin       Art         French

      Period 1: 8:30-9:20
      Period 2: 9:25-10:15
      Period 3: 10:30-11:20`);
    expect(slots).toHaveLength(9);
    expect(slots).toEqual(expect.arrayContaining(['Maths 01-11T08:30/09:20', 'French 01-13T10:30/11:20']));
  });

  test('takes the times of its columns from a legend on one line', () => {
    const slots = summarizeSlots(`
               P1          P2          P3
      Mon      Maths       Drama       Music

      Tue      Chess       Dance       Maths

      P1 8:30-9:20, P2 9:25-10:15, P3 10:30-11:20`);
    expect(slots).toHaveLength(6);
    expect(slots).toContain('Dance 01-12T09:25/10:15');
  });

  test('counts hours past noon, with a flag', () => {
    const slots = summarizeSlots(`
            Monday      Tuesday     Wednesday
      10    Maths

      11

      12                            Chess

      1                 Art`);
    expect(slots).toEqual(['Maths 01-11T10:00/11:00?', 'Art 01-12T13:00/14:00?', 'Chess 01-13T12:00/13:00?']);
  });

  test('is ignored beside a column of times', () => {
    const slots = summarizeSlots(`
                        Monday      Tuesday     Wednesday
      6    1pm-2pm      Maths       Drama       Music

      7    2pm-3pm      Chess       Dance       Maths

      8    3pm-4pm      Latin       Art         French`);
    expect(slots).toContain('Dance 01-12T14:00/15:00');
  });
});

describe('a merged slot that is not centered', () => {
  test('covers the period that its text runs into', () => {
    const slots = summarizeSlots(`
               8:00-9:00   9:00-10:00  10:00-11:00
      Mon      Maths       Drama       Music

      Tue      Latin       Environmental Studies

      Wed      Art         Dance       Maths`);
    expect(slots).toContain('Environmental Studies 01-12T09:00/11:00');
  });

  test('covers the period that its text wraps into', () => {
    const slots = summarizeSlots(`
                    Monday       Tuesday      Wednesday
      8:00-9:00     Maths        Applied      Music
      9:00-10:00    Drama        statistics   Chess
      10:00-11:00   Biology      Art          Latin`);
    expect(slots).toContain('Applied statistics 01-12T08:00/10:00');
  });
});

test('reads a month without a row of weekdays', () => {
  const slots = summarizeSlots(`
    March 2027

              1         2         3         4         5         6
                        Bingo
                        2 pm
    7         8         9         10        11        12        13

    14        15        16        17        18        19        20
              Picnic

    21        22        23        24        25        26        27`);
  expect(slots).toEqual(['Bingo 03-02T14:00/15:00', 'Picnic 03-15/']);
});

test('reads a grid of two days whose slots are the hours of each activity', () => {
  const slots = summarizeSlots(`
                  Tuesday        Thursday
    Diving        4:00-4:30pm    4:30-5:00pm

    Water Polo    5:00-6:00pm    6:00-7:00pm`);
  expect(slots).toHaveLength(4);
  expect(slots).toContain('Water Polo 01-14T18:00/19:00');
});

test('reads a narrow row label among evenly spaced ones as a row of its own', () => {
  const events = extractSchedule(`
                Mon        Tue        Wed
    Math        2-4pm                 2-4pm
    Writing                1-2pm      1-3pm
    Physics     3-5pm      3-5pm`);

  expect(events.map(({ title }) => title)).toEqual(['Math', 'Math', 'Writing', 'Writing', 'Physics', 'Physics']);
});
