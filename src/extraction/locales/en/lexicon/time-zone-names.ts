import type { AddSense } from '../../../grammar/token';
import { splitWords } from '../../../grammar/word-set';

/** Standard and daylight abbreviations share a zone, because people write "EST" all year for New York time. */
const ZONES_BY_NAMES = {
  'et est edt eastern': 'America/New_York',
  'ct cst cdt central chicago': 'America/Chicago',
  'mt mdt mountain denver': 'America/Denver',
  mst: 'America/Denver America/Phoenix',
  'pt pst pdt pacific california': 'America/Los_Angeles',
  'akst akdt alaska': 'America/Anchorage',
  'hst hawaii': 'Pacific/Honolulu',
  'ast adt atlantic': 'America/Halifax America/Puerto_Rico',
  brt: 'America/Sao_Paulo',
  'utc z zulu': 'UTC',
  gmt: 'UTC Europe/London',
  'bst uk british london': 'Europe/London',
  'cet cest paris berlin': 'Europe/Paris',
  'eet eest': 'Europe/Athens',
  msk: 'Europe/Moscow',
  wat: 'Africa/Lagos',
  sast: 'Africa/Johannesburg',
  dubai: 'Asia/Dubai',
  pkt: 'Asia/Karachi',
  ist: 'Asia/Kolkata Europe/Dublin Asia/Jerusalem',
  'india indian': 'Asia/Kolkata',
  'sgt singapore': 'Asia/Singapore',
  hkt: 'Asia/Hong_Kong',
  'china beijing': 'Asia/Shanghai',
  'jst japan tokyo': 'Asia/Tokyo',
  kst: 'Asia/Seoul',
  'awst perth': 'Australia/Perth',
  'acst acdt': 'Australia/Adelaide',
  aest: 'Australia/Sydney Australia/Brisbane',
  'aedt aet sydney melbourne': 'Australia/Sydney',
  'nzst nzdt nzt': 'Pacific/Auckland',
};

export function addTimeZoneNames(addSense: AddSense): void {
  for (const [names, zones] of Object.entries(ZONES_BY_NAMES)) {
    addSense(names, 'zoneName', splitWords(zones));
  }
}
