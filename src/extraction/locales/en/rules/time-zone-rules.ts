import { keepValue, returnTrue } from './pattern-parts';
import { defineRule, type Rule } from '../../../grammar/rule';
import type { ClockTime } from '../../../grammar/values';

const FRACTIONAL_OFFSET_ZONES: Record<string, string> = {
  '5:30': 'Asia/Kolkata',
  '5:45': 'Asia/Kathmandu',
  '9:30': 'Australia/Darwin',
};
const MULTIWORD_ZONES = {
  'new york|new _ york|east coast': 'America/New_York',
  'los angeles|los _ angeles|west coast': 'America/Los_Angeles',
  'central european': 'Europe/Paris',
  'greenwich mean': 'UTC',
};

/** IANA's `Etc/GMT` zones have the opposite sign of their UTC offset. */
function getEasternOffsetZones({ hour, minute }: ClockTime): string[] | null {
  const zone = minute === 0 && hour <= 14 ? `Etc/GMT-${hour}` : FRACTIONAL_OFFSET_ZONES[`${hour}:${minute}`];
  return zone === undefined ? null : [zone];
}

/** A zone's name is latent until it follows a time, because "PT" and "Central" have other meanings. */
export const createTimeZoneRules = (): Rule[] => [
  ...Object.entries(MULTIWORD_ZONES).map(([names, zone]) =>
    defineRule({
      id: `zone-name-${zone}`,
      category: 'zoneName',
      pattern: `(${names})`,
      createValue: () => [zone],
      examples: names.split('|'),
    }),
  ),
  defineRule({
    id: 'named-zone',
    category: 'timeZone',
    pattern: '<zoneName> (time|standard time|daylight time|summer time)?',
    createValue: keepValue,
    isLatent: returnTrue,
    examples: ['EST', 'Pacific Standard Time', 'London time'],
    counterexamples: ['Central Library'],
  }),
  defineRule({
    id: 'labelled-zone',
    category: 'timeZone',
    pattern: '(time zone|timezone) : (america /|europe /|asia /|australia /)? <zoneName> time?',
    createValue: keepValue,
    examples: ['Time zone: America/Los_Angeles', 'Timezone: CET'],
  }),
  defineRule({
    id: 'zone-east-of-utc',
    category: 'timeZone',
    pattern: 'utc|gmt + <clock>',
    createValue: getEasternOffsetZones,
    examples: ['UTC+2', 'GMT+5:30'],
  }),
  defineRule({
    id: 'zone-west-of-utc',
    category: 'timeZone',
    pattern: 'utc|gmt - <clock>',
    createValue: ({ hour, minute, meridiem }) =>
      minute === 0 && hour <= 12 && meridiem === null ? [`Etc/GMT+${hour}`] : null,
    examples: ['GMT-05:00'],
  }),
];
