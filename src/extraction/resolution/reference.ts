import { getDateParts, MINUTES_PER_DAY, parseEpochMinute } from './calendar-math';
import { type LocalDateTime } from '../../domain/time';
import type { Meridiem } from '../grammar/values';
import type { Title } from '../locales/en/lexicon/activity-words';
import type { ExtractionContext } from '../types';

export interface ResolutionOptions {
  /** Printed text: a distant yearless date is flagged, and so is a time without a date. */
  isPhoto?: boolean;
  /** Replaces `context.now` as the time from which relative dates count: the start of the event before "a week later". */
  antecedent?: LocalDateTime;
  /** A yearless date takes its first occurrence from this epoch day on. The default is today. */
  earliestDay?: number;
  /** Overrides the region's order of day and month, when the document's other dates show it. */
  isDayFirst?: boolean;
  /** A lone weekday repeats every week, as in a timetable. */
  isWeekly?: boolean;
  /** The text calls the event recurring without saying how often, so its date implies the frequency. */
  isRecurring?: boolean;
  /** Applies to a start time that states neither AM nor PM. */
  meridiem?: Meridiem;
  /** The event's title. Its activity settles AM or PM: "dinner at 7". */
  title?: Title;
}

/** The inputs of resolution other than the spans. */
export interface Reference {
  context: ExtractionContext;
  options: ResolutionOptions;
  /** `options.antecedent`, or else `context.now`, as an epoch minute. */
  now: number;
  /** `now` as an epoch day. */
  today: number;
  year: number;
  month: number;
}

type ReferenceTime = Omit<Reference, 'context' | 'options'> & { dateTime: string };

const REGION_SUBTAG = /[-_]([a-z]{2})(?![a-z])/i;

function parseReferenceTime(dateTime: string): ReferenceTime {
  const now = parseEpochMinute(dateTime);
  const today = Math.floor(now / MINUTES_PER_DAY);
  const { year, month } = getDateParts(today);
  return { dateTime, now, today, year, month };
}

/** Every event of a document is resolved against the same time. */
let lastReferenceTime: ReferenceTime | undefined;

export function createReference(context: ExtractionContext, options: ResolutionOptions = {}): Reference {
  const dateTime = options.antecedent ?? context.now;
  if (lastReferenceTime?.dateTime !== dateTime) lastReferenceTime = parseReferenceTime(dateTime);
  const { now, today, year, month } = lastReferenceTime;
  return { context, options, now, today, year, month };
}

/** A locale without a region, such as `en`, follows the United States. */
export function getRegion({ context }: Reference): string {
  return REGION_SUBTAG.exec(context.locale)?.[1]?.toUpperCase() ?? 'US';
}
