const TRAVEL_MODE_NAMES = { flight: 'Flight', train: 'Train', bus: 'Bus', ferry: 'Ferry', unknown: 'Trip' };

export type TravelMode = keyof typeof TRAVEL_MODE_NAMES;

export function formatTravelTitle(mode: TravelMode, serviceNumber = '', destination = ''): string {
  return [TRAVEL_MODE_NAMES[mode], serviceNumber, destination && `to ${destination}`].filter(Boolean).join(' ');
}

export function formatTitleWithPerson(title: string, personName: string): string {
  return `${title} with ${personName}`;
}

export function formatTitleWithVenue(title: string, venueName: string): string {
  return `${title} at ${venueName}`;
}

export function formatMeetingTitle(personName: string): string {
  return `Meet ${personName}`;
}

export function formatHomeName(personName: string): string {
  return `${personName}'s place`;
}
