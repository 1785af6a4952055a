import { formatICalendar } from './icalendar';
import type { EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import type { ServiceContext } from '../service-context';
import type { ExportService } from './export-service';

/** In code points. Four UTF-8 bytes for each stay below the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 50;
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{Alphabetic}\p{Number}]+/gu;

function getFileName(drafts: EventDraft[]): string {
  const safeTitle = drafts[0]?.title.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ') ?? '';
  const baseName = [...safeTitle].slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${baseName || getString('device.defaultExportFileName')}.ics`;
}

export function createExportService({ adapters: { clock, shareSheet } }: ServiceContext): ExportService {
  return {
    async shareEvents(drafts) {
      const content = formatICalendar(drafts, clock.getCurrentTime());
      await shareSheet.shareFile({ fileName: getFileName(drafts), mimeType: 'text/calendar', content });
    },
  };
}
