export function formatAppointmentTitle(providerName: string): string {
  return `${providerName} Appointment`.trim();
}

export function formatWeddingTitle(coupleNames: string): string {
  return `Wedding of ${coupleNames}`;
}

export function formatHonoreeTitle(occasion: string, personName: string): string {
  return `${occasion} for ${personName}`;
}
