import { extractBlocks, extractRows, TIMING, TITLE } from '../../../../test/support/extract-flyer';

/** Adds the timing to display lines, each given as its text, left, top, width and height. */
function extractBoxes(boxes: [string, number, number, number, number][]) {
  const lines = [...boxes, ['March 20, 7-9pm', 250, 700, 300, 30] as const].map(([text, left, top, width, height]) => ({
    text,
    frame: { left, top, width, height },
  }));
  return extractBlocks(lines.map((line) => ({ ...line, lines: [line] })));
}

describe('title', () => {
  test.each([
    ['9th Annual Chili Contest', ['[44] 9TH ANNUAL', '[130] CHILI', '[80] CONTEST']],
    ['Tea with a Poet', ['[110] TEA', '[45] WITH A', '[110] POET']],
    ['Lantern Parade', ['[120] LANTERN', '[20] * * *', '[120] PARADE']],
    ['Salsa Saturday', ['[120] SALSA', '[100] SATURDAY']],
    ['Midnight Bowling', ['[120] MIDNIGHT', '[120] BOWLING']],
    ['Copper Sky', ['[90] Tern Records', '[24] presents', '[70] Copper Sky']],
    ['Harvest Supper', ['[60] Join us for our Harvest Supper']],
    ['Jazz Night', ['[60] Jazz Night featuring Ada Brook']],
    ['Robot Workshop', ['[70] Robot Workshop - Register Now!']],
    ['Science Fair', ['[50] Science Fair will return this spring']],
    ['Members Meeting', ['[100] SAVE THE DATE', '', '[50] Members Meeting']],
    ['Spring Recital', ['[70] Fenwick Music Society', '', '[56] Spring Recital']],
    ['Tidal Power', ['[40] Guest Lecture', '', 'Topic: Tidal Power']],
    [
      'Information limits of learning from time series with gaps',
      ['[42] Information limits of', '[40] learning from time series', '[43] with gaps'],
    ],
    ['Tidal Power', ['[40] Guest Lecture', '', 'Topic:', 'Tidal Power']],
    ['Pancakes with Santa', ['[100] Pancakes', '[50] with', '[140] Santa']],
    ['The Future of IT & Farming', ['[70] The Future of IT &', '[70] Farming']],
    ['Quiz Night', ['[70] Quiz Night at the Anchor Inn']],
    ['Build Your Own Website', ['[90] Build Your', '[90] Own Website', '', '[34] A hands-on workshop']],
    ['Copper Sky', ['[70] Fenwick Dance Society', '', '[80] Copper Sky']],
    ['Games Night', ['[60] Join PhySoc for a', '[90] Games Night']],
    ['Annual Luncheon', ['Dover Chapter', 'presents its', '[50] Annual', '[90] Luncheon']],
    ['Summer Camp 2027', ['[100] SUMMER CAMP', '[100] 2027', '[70] Ages 6-12']],
    ['Voter Registration Drive', ['[100] VOTER', '[80] REGISTRATION', '[100] DRIVE']],
    ['Science at Noon', ['[80] Science at Noon']],
    ['Readathon', ['[80] Larch Lane', '', '', '', '[80] Readathon']],
    ['Hack Night', ['[110] H A C K', '[110] N I G H T']],
    ['Wedding of Ada & Tom', ['[90] Ada', '', '[90] Tom', '', 'invite you to celebrate their wedding']],
    ['Wedding of Ada & Tom', ['[90] Ada', '[50] 8', '[90] Tom', '', 'are getting married']],
    ['Tea Time', ['[90] Tea Time', '', 'Dover']],
    ['Fall Kickoff', ['[40] Come and meet your officers at our', '[55] Fall Kickoff']],
    ['Elm Road Picnic', ['Dear neighbors,', '', 'You are warmly invited to the Elm Road Picnic on']],
    ['Friendly Chess Tournament', ['[90] Friendly chess', '[90] Tournament']],
    ['Swim meet', ['[90] Swim meet']],
    ['Movie in the Park', ['[90] MOVIE', '[50] in the', '[90] PARK']],
    ['ABBA Forever', ['[90] ABBA', '[90] Forever']],
    ['OCAD Open House', ['[90] OCAD OPEN HOUSE', '', 'Meet the OCAD faculty']],
    ['Free Yoga', ['[90] FREE YOGA', '', 'Entry is FREE for members']],
    ['Tech Talk: Rust in the Kernel', ['[70] Tech Talk', '[70] Rust in the Kernel']],
    ['Community Potluck', ['[90] Dig In!', '', 'Neighbors are holding a community potluck to mark the spring']],
    ['Baby Shower for Ada Brook', ['Please join us for a baby shower in honor of', '', '[80] Ada Brook']],
    ['Movie Night 2027', ['[90] M0VIE N1GHT 2O27']],
  ])('is %s', (title, rows) => {
    expect(extractRows([...rows, ...TIMING])).toMatchObject([{ title }]);
  });

  test.each([
    ['Night Skies', ['[70] Night Skies: A Family Guide']],
    ['Tidal Power', ['[70] Workshop on Tidal Power']],
    ['Come to the Cabaret', ['[90] Come to the Cabaret']],
    ['Moon Walk', ['[120] Xqzzle', '', '', '', '', '[34] Moon Walk: Two Miles along the Old Canal by Lantern']],
    ['Velvet Moth Festival', ['[110] VELVET MOTH', '', '', '', '', '', '[110] FESTIVAL']],
    ['Spring Concert', ['[72] Ripon Players', '[70] Spring Concert']],
    ['Winter Market', ['[90] 8 Winter Market']],
    ['Autumn Craft Fair', ['[120] Xqzzle', '', 'Come and see our Autumn Craft Fair with friends']],
  ])('has the alternative %s', (alternative, rows) => {
    expect(extractRows([...rows, ...TIMING])[0].fields.title.alternatives).toContain(alternative);
  });

  test('reads a rising row from the left', () => {
    const [event] = extractBoxes([
      ['WASH', 347, 285, 338, 100],
      ['CAR', 131, 344, 217, 91],
    ]);
    expect(event.title).toBe('Car Wash');
  });

  test('joins the widely tracked words of one row', () => {
    const [event] = extractBoxes([
      ['S L O W', 117, 324, 291, 70],
      ['J A Z Z', 472, 326, 260, 65],
    ]);
    expect(event.title).toBe('Slow Jazz');
  });

  test('reads a separate 8 between its words as an ampersand', () => {
    const [event] = extractBoxes([
      ['PANCAKES', 138, 256, 418, 63],
      ['8', 613, 258, 47, 61],
      ['PAJAMAS', 217, 334, 419, 66],
    ]);
    expect(event.title).toBe('Pancakes & Pajamas');
  });

  test('has an alternative that adds a staggered line', () => {
    const [event] = extractBoxes([
      ['Harbor', 20, 200, 220, 55],
      ['Lantern', 330, 300, 270, 55],
      ['Parade', 350, 360, 240, 55],
    ]);
    expect(event).toMatchObject({ title: 'Lantern Parade' });
    expect(event.fields.title.alternatives).toContain('Harbor Lantern Parade');
  });

  test('has the small line above the date as an alternative', () => {
    const [event] = extractRows(['[120] VELVET MOTHS', '', '', '[28] Copper Sky', 'March 20, 7-9pm']);
    expect(event.fields.title.alternatives).toContain('Copper Sky');
  });

  test('has an alternative that only its position made the venue', () => {
    const [event] = extractRows(['[120] Xqzzle', ...TIMING, '[60] Copper Sky']);
    expect(event.locationName).toBe('Copper Sky');
    expect(event.fields.title.alternatives).toContain('Copper Sky');
  });

  test('has no alternative that stops in the middle of it', () => {
    const [event] = extractRows(['[100] BATTLE', '[36] OF THE', '[100] BOTS', ...TIMING]);
    expect(event.title).toBe('Battle of the Bots');
    expect(event.fields.title.alternatives.filter((text) => /the$/i.test(text))).toEqual([]);
  });

  test.each([
    ['a short word of the title', ['[100] Working', '[100] Bee', ...TIMING]],
    ['a stacked date', [...TITLE, '[70] 20', '[70] 03', '[70] 27']],
  ])('has no alternative from %s', (_name, rows) => {
    expect(extractRows(rows)[0].fields.title.alternatives).toEqual([]);
  });

  test('closes a parenthesis that an alternative opens', () => {
    const [event] = extractRows(['[90] Griha Pravesh', '[70] (House Warming Ceremony)', ...TIMING]);
    expect(event.fields.title.alternatives).toContain('Griha Pravesh (House Warming Ceremony)');
  });

  test('is flagged when two headings rank alike', () => {
    const [event] = extractRows(['[80] Copper Sky', '', '', '[90] Velvet Moth', ...TIMING]);
    expect(event.fields.title.reason).toEqual({ code: 'title-ambiguous' });
  });
});
