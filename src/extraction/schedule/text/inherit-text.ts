import { namesEvent, type Subject } from './classify-subject';
import type { EntryText } from './describe-entries';
import { describeSegment } from './segments';
import type { TextValue } from '../../assemble-event';
import type { TextValues } from '../../flyer/describe-flyer';
import { getTokenText } from '../../grammar/token';
import { joinValues } from '../../join-values';
import { LARGE_CITIES } from '../../locales/en/lexicon/address-words';
import { AWAY_MATCH_WORDS, HOME_MATCH_WORDS } from '../../locales/en/schedule/entry-words';
import {
  DEFAULT_SHIFT_TITLE,
  formatMatchTitle,
  formatShiftTitle,
  getTeamName,
} from '../../locales/en/schedule/title-templates';

function describeMatch(text: EntryText, heading: TextValue | null): EntryText {
  const { names, locationName } = text;
  const opponent =
    names.find(({ cell: { role, tokens }, opening: { startIndex } }) => {
      const firstWord = getTokenText(tokens, startIndex);
      const isAway = AWAY_MATCH_WORDS.has(firstWord) || AWAY_MATCH_WORDS.has(getTokenText(tokens, startIndex - 1));
      return role === 'opponent' || role === 'awayTeam' || isAway || HOME_MATCH_WORDS.has(firstWord);
    }) ?? names.find((name) => name === text.titleSegment && !namesEvent(name));
  if (!opponent)
    return {
      ...text,
      title: joinValues([heading && { ...heading, text: getTeamName(heading.text) }, text.title], ': '),
    };
  const homeTeam = names.find(({ cell }) => cell.role === 'homeTeam' && opponent.cell.role === 'awayTeam');
  const team = homeTeam ? describeSegment(homeTeam, []) : heading;
  const { text: opponentName, spans = [] } = describeSegment(opponent, []);
  const prefix = getTokenText(opponent.cell.tokens, opponent.opening.startIndex - 1) === '@' ? '@ ' : '';
  const title = {
    text: formatMatchTitle(team?.text ?? '', prefix + opponentName),
    spans: spans.concat(team?.spans ?? []),
    alternatives: [formatMatchTitle('', prefix + opponentName)],
    trace: ['opponent'],
  };
  return {
    ...text,
    title,
    locationName:
      locationName?.spans?.[0]?.lineIndex === spans[0]?.lineIndex && opponentName.endsWith(locationName?.text ?? '')
        ? null
        : locationName,
  };
}

/** The text that distinguishes a showing becomes a note. The name after a city is the venue there. */
function describeShowing(text: EntryText): EntryText {
  const [first, second] = text.names;
  const isCity =
    first?.opening.wordCount === 1 && LARGE_CITIES.has(getTokenText(first.cell.tokens, first.opening.startIndex));
  const locationName = text.locationName ?? (isCity ? describeSegment(second ?? first, ['afterCity']) : null);
  return { ...text, title: null, locationName, notes: joinValues([text.title, text.notes], '\n') };
}

/**
 * Among titled entries, a name that reads like a venue is a title too: "City Zoo". The heading offers a longer title.
 */
function describeOwnEvent(text: EntryText, heading: TextValue | null): EntryText {
  const { title, names, address, locationName } = text;
  if (title && heading) title.alternatives?.splice(1, 0, `${heading.text}: ${title.text}`);
  if (title || !names[0] || (address && names.length === 1)) return text;
  const repeatsTitle = names.length === 1 && names[0].opening.wordCount === 1;
  return { ...text, title: describeSegment(names[0], ['firstName']), locationName: repeatsTitle ? null : locationName };
}

function applySubject(text: EntryText, heading: TextValue | null, subject: Subject): EntryText {
  const { title, locationName } = text;
  switch (subject) {
    case 'matches':
      return describeMatch(text, heading);
    case 'tour':
      return { ...text, title: null, locationName: locationName ?? title };
    case 'showings':
      return describeShowing(text);
    case 'shifts':
      return {
        ...text,
        title: title
          ? { ...title, text: formatShiftTitle(title.text), alternatives: [DEFAULT_SHIFT_TITLE] }
          : { text: DEFAULT_SHIFT_TITLE, trace: ['shift'] },
      };
    case 'events':
      return describeOwnEvent(text, heading);
  }
}

/** Completes the text of an entry with what the page states once for all entries. */
export function inheritText(text: EntryText, shared: TextValues, subject: Subject): TextValues {
  const { title, locationName, address, notes } = applySubject(text, shared.title, subject);
  return {
    title: title ?? shared.title ?? locationName,
    locationName: locationName ?? (subject === 'tour' && text.names.length > 0 ? null : shared.locationName),
    address: address ?? (locationName ? null : shared.address),
    notes: joinValues([notes, shared.notes], '\n'),
  };
}

/** A venue that follows only the last of several showings is the venue of all. */
export function shareTrailingLocation(texts: readonly EntryText[], shared: TextValues): TextValues {
  const first = texts.find((text) => text.locationName ?? text.address);
  const isTrailing = first !== undefined && first === texts[texts.length - 1] && !shared.locationName;
  return isTrailing ? { ...shared, locationName: first.locationName, address: first.address } : shared;
}
