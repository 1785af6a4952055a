import { convertToLocalDateTime } from '../../domain/event-timing';
import { extractEvents } from '../../extraction/extract-events';
import { createExtractedDraft } from '../drafts/draft-factory';
import type { ServiceContext } from '../service-context';
import type { PreviewService } from './preview-service';

const PREVIEW_SCAN_ID = 'preview';

export function createPreviewService({ adapters: { clock, localization } }: ServiceContext): PreviewService {
  return {
    previewEvents(source, text, settings) {
      const timeZone = clock.getTimeZone();
      const extraction = extractEvents(
        { source, text },
        {
          now: convertToLocalDateTime(clock.getCurrentTime(), timeZone),
          timeZone,
          locale: localization.getLocalePreferences().languageTag,
          defaultDurationMinutes: settings.defaultDurationMinutes,
        },
      );
      if (extraction.status === 'text-too-long') return extraction;
      const drafts = extraction.events.map((event, index) =>
        createExtractedDraft({ id: `${PREVIEW_SCAN_ID}-${index}`, scanId: PREVIEW_SCAN_ID, timeZone }, event, settings),
      );
      return { status: 'extracted', drafts };
    },
  };
}
