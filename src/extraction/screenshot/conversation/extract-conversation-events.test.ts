import { extractChatMessages } from '../../../../test/support/typeset-screenshot';

const DINNER = '< Dinner Friday at 7pm';

function listTitlesAndStarts(messages: string[]) {
  return extractChatMessages(messages).map(({ title, start }) => `${title} ${start}`);
}

describe('changes', () => {
  test.each([
    ['bare hour after a cue', ['> can we push it to 8', '< np'], '2027-03-12T20:00'],
    ['new day', ["< Actually let's do Saturday", '> ok'], '2027-03-13T19:00'],
    ['refusal with a counteroffer', ["> Friday doesn't work. Thursday?", '< ok'], '2027-03-11T19:00'],
    ['apology before a counteroffer', ["> Can't do Friday, sorry. Sunday instead?", '< ok'], '2027-03-14T19:00'],
    ['new day after a cancellation', ['> can we reschedule?', '< how about Sunday', '> ok'], '2027-03-14T19:00'],
    ['later time', ['> can we do an hour later', '< ok'], '2027-03-12T20:00'],
    ['negative shift', ['> can we do 30 minutes earlier', '< ok'], '2027-03-12T18:30'],
    ['relative shift', ['> can we push it back an hour', '< np'], '2027-03-12T20:00'],
  ])('a %s replaces the start and offers the earlier one', (_name, replies, start) => {
    expect(extractChatMessages([DINNER, ...replies])).toMatchObject([
      { start, fields: { start: { alternatives: [{ start: '2027-03-12T19:00' }] } } },
    ]);
  });

  test.each([
    ['restated hour', '> 7 works'],
    ["other person's absence", "> Jo can't come but I will"],
    ['conditional cancellation', '> If it rains we should cancel'],
    ["other event's cancellation", '> my class got cancelled'],
    ['refusal of another day', "> I'm away Saturday so that's perfect"],
    ['remark about another day', '> my new job starts Wednesday'],
    ['pickup time', "> I'll pick you up at 6:30"],
    ['idiom', "> Can't wait!"],
  ])('a %s leaves the start unchanged', (_name, reply) => {
    expect(listTitlesAndStarts([DINNER, reply])).toEqual(['Dinner 2027-03-12T19:00']);
  });

  test.each([
    ['unanswered change', ['> could we do 8?'], '2027-03-12T20:00'],
    ['rejected change', ['> could we do 8?', '< no sorry, too late'], '2027-03-12T19:00'],
    ['refusal without a counteroffer', ["> sorry I can't"], '2027-03-12T19:00'],
    ['time with another subject', ['> the sitter leaves at 9'], '2027-03-12T19:00'],
  ])('a %s flags the start', (_name, replies, start) => {
    expect(extractChatMessages([DINNER, ...replies])).toMatchObject([
      { start, fields: { start: { reason: { code: 'multiple-times' } } } },
    ]);
  });

  test('a changed time without AM or PM stays near the earlier time', () => {
    expect(listTitlesAndStarts(['< Tennis Friday 7am', '> make it 7:30', '< ok'])).toEqual(['Tennis 2027-03-12T07:30']);
  });

  test('a weekday does not replace the calendar date that falls on it', () => {
    expect(listTitlesAndStarts(['< Party on March 20 at 8pm', '> see you Saturday!'])).toEqual([
      'Party 2027-03-20T20:00',
    ]);
  });
});

describe('plans', () => {
  test.each([
    ['answer to a time question', ['< movie saturday?', '> what time', '< 9'], ['Movie 2027-03-13T21:00']],
    [
      'selected option',
      ['< Haircut Wednesday at 4pm or Friday at 5pm?', '> Friday please'],
      ['Haircut 2027-03-12T17:00'],
    ],
    ['negated hour', ['< Rehearsal is at 6pm not 7 on Thursday'], ['Rehearsal 2027-03-11T18:00']],
    ['arrival time', ['< kickoff is 10am saturday, be there by 9:30'], ['Kickoff 2027-03-13T10:00']],
    ['move within one message', ['< Can we move our 3pm call to 4 tomorrow?', '> sure'], ['Call 2027-03-09T16:00']],
    ['name of a show', ['< Got tickets for Neon Coast on May 2 at 8pm'], ['Neon Coast 2027-05-02T20:00']],
    ['errand beside a plan', ['< the wedding is Aug 14', "> I'll book flights tomorrow"], ['Wedding 2027-08-14']],
    [
      'shared day',
      ['< Dinner at 6 then the concert at 8 on Friday'],
      ['Dinner 2027-03-12T18:00', 'Concert 2027-03-12T20:00'],
    ],
  ])('a conversation with a %s yields its events', (_name, messages, expected) => {
    expect(listTitlesAndStarts(messages)).toEqual(expected);
  });

  test.each([
    ['cancelled plan', [DINNER, "< Dinner's off, Jo is sick"]],
    ['cancellation notice', ['< Your appointment on 3/15 at 9:00 AM has been cancelled.']],
    ['negated activity', ['< No practice Thursday']],
    ['recollection', ['< I went to the dentist on Friday at 3pm']],
    ['promise to call', ["< I'll call you tomorrow"]],
    ['closing time', ['< the store closes at 9 tonight']],
    ['parcel notice', ['< Your package will arrive tomorrow by 8pm.']],
  ])('a %s yields no event', (_name, messages) => {
    expect(extractChatMessages(messages)).toEqual([]);
  });
});

describe('text fields', () => {
  test.each([
    ['answer to a question', [DINNER, '> where?', '< Marigold'], 'Marigold'],
    ['later suggestion', [`${DINNER} at Nopa`, '> how about Bar Sorrel'], 'Bar Sorrel'],
    ['employer of the sender', ["< It's Kim from Glow Spa confirming your facial Friday at 4pm"], 'Glow Spa'],
    ['home of the sender', [`${DINNER} at my place`], "Sam's place"],
  ])('the %s is the venue', (_name, messages, locationName) => {
    expect(extractChatMessages(messages)).toMatchObject([{ locationName }]);
  });

  test('instructions become notes and small talk does not', () => {
    expect(extractChatMessages([DINNER, '> Yay', '< Bring a salad.'])).toMatchObject([{ notes: 'Bring a salad.' }]);
  });

  test('a plan without an activity has a flagged title that names the contact', () => {
    expect(extractChatMessages(['< Thursday at 4?', '> yes'])).toMatchObject([
      { title: 'Meet Sam', fields: { title: { reason: { code: 'title-ambiguous' } } } },
    ]);
  });
});

test.each([
  ['Tuesday please', '2027-03-09T10:00'],
  ['Wednesday please', '2027-03-10T11:15'],
])('"%s" selects one of three options', (reply, start) => {
  const offer = '< We can do your haircut Tue at 10am, Wed at 11:15am or Thu at 3pm';
  expect(extractChatMessages([offer, `> ${reply}`])).toMatchObject([{ start }]);
});

test('a capitalized service after "your" is the title', () => {
  expect(extractChatMessages(['< Reminder: your Brake Check & Alignment is tomorrow at 7:30 AM.'])).toMatchObject([
    { title: 'Brake Check & Alignment' },
  ]);
});

test("a wrapped line that starts with a receipt's word stays in its message", () => {
  expect(extractChatMessages(['< Your parcel will be\ndelivered today between 16:14 and\n17:14'])).toMatchObject([
    { start: '2027-03-08T16:14', end: '2027-03-08T17:14' },
  ]);
});

test.each([
  [['< Dinner Thursday at 6pm or Friday at 7pm?', '> 7pm works'], ['Dinner 2027-03-12T19:00']],
  [['< Dinner Friday?', '> 7?', '< ok'], ['Dinner 2027-03-12T19:00']],
  [['< U12 soccer is Friday at 5pm'], ['U12 soccer 2027-03-12T17:00']],
  [['< Got tickets for Road to Nowhere Friday at 8pm'], ['Road to Nowhere 2027-03-12T20:00']],
  [['< Game is Friday at 5pm, arrive at 4:30pm'], ['Game 2027-03-12T17:00']],
  [
    ['< Oak Dental: your appointment is on Friday at 9am. Need to cancel? Call us'],
    ['Appointment at Oak Dental 2027-03-12T09:00'],
  ],
  [
    [DINNER, '< And tennis Sunday at 9am', '> Can we move dinner to 8pm'],
    ['Dinner 2027-03-12T20:00', 'Tennis 2027-03-14T09:00'],
  ],
  [[DINNER, '> Sure', '< Dinner is off'], []],
])('%j yields %j', (messages, expected) => {
  expect(listTitlesAndStarts(messages)).toEqual(expected);
});

test.each([
  ["Akbar's", [DINNER, "< Ok booked Akbar's on Mill Road"]],
  ['Elm Bistro', ['< Dinner Friday at 7pm at Oak Grill?', '> How about at Elm Bistro']],
])('a reply sets the venue to %s', (locationName, messages) => {
  expect(extractChatMessages(messages)).toMatchObject([{ locationName }]);
});

test("the end of the writer's own work is not the plan's", () => {
  expect(extractChatMessages([DINNER, '> I finish at 6 so might be late'])).toMatchObject([
    { end: '2027-03-12T20:00' },
  ]);
});

test('a bare hour before a venue is the start', () => {
  const messages = ['< brunch sunday?', "> ok 11 at Mabel's then", '< perfect, I need to leave by 1'];
  expect(listTitlesAndStarts(messages)).toEqual(['Brunch 2027-03-14T11:00']);
});

test("a start that only one person's arrival states is flagged", () => {
  expect(extractChatMessages(['< Dinner Friday?', "> I'll be there at 7pm"])).toMatchObject([
    { start: '2027-03-12T19:00', fields: { start: { reason: { code: 'multiple-times' } } } },
  ]);
});

test('a line of a message that ends with a name, a date and a time is no sender header', () => {
  const message = '< Sam has an appt with\nDr. Patel on 3/12 at 2:20 PM.\nPlease arrive early.';
  expect(extractChatMessages([message])).toMatchObject([{ start: '2027-03-12T14:20' }]);
});

test('reads the time after "wrap up by" as the end', () => {
  expect(extractChatMessages(['< Dinner Friday at 6pm', "< We'll wrap up by 7:30"])).toMatchObject([
    { title: 'Dinner', start: '2027-03-12T18:00', end: '2027-03-12T19:30' },
  ]);
});

test('reads the end from a later message that names the event again', () => {
  expect(extractChatMessages(['< Party Friday at 6pm', '< The party ends at 9pm'])).toMatchObject([
    { title: 'Party', start: '2027-03-12T18:00', end: '2027-03-12T21:00' },
  ]);
});

describe('days relative to a plan', () => {
  test.each([
    ['> how about the next day', '2027-03-13'],
    ['> can we do the week after?', '2027-03-19'],
    ['> can we do the following Friday?', '2027-03-19'],
    ['> can we do the following week?', '2027-03-19'],
    ['< sorry meant Saturday', '2027-03-13'],
  ])('the reply "%s" moves a dinner on March 12 to %s', (reply, date) => {
    expect(listTitlesAndStarts([DINNER, reply, '< ok'])).toEqual([`Dinner ${date}T19:00`]);
  });

  test.each([
    [['< and brunch the next day at 11'], 'Brunch 2027-05-06T11:00'],
    [['> dinner before?', '< sure, 6pm'], 'Dinner 2027-05-05T18:00'],
  ])('the replies %j add an event beside a concert', (replies, event) => {
    expect(listTitlesAndStarts(['< Concert is on May 5 at 8pm', ...replies])).toEqual([
      'Concert 2027-05-05T20:00',
      event,
    ]);
  });
});
