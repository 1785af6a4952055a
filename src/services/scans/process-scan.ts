import { recognizeScan } from './recognize-scan';
import type { ProcessScanResult } from './scan-service';
import { selectEvents, type EventSelection, type RosterScope } from './select-events';
import type { Scan } from '../../domain/scan';
import type { Settings } from '../../domain/settings';
import { countDrafts, insertDrafts } from '../../storage/draft-repository';
import { getScan, updateScan } from '../../storage/scan-repository';
import { getSettings } from '../../storage/settings-repository';
import type { SqlReader } from '../../storage/sql';
import { createExtractedDraft } from '../drafts/draft-factory';
import type { ServiceContext } from '../service-context';

/** Returns the result for a scan that has already been processed or deleted. */
async function getExistingResult(reader: SqlReader, scan: Scan | null): Promise<ProcessScanResult> {
  if (scan === null) return { status: 'storage-failed' };
  return { status: 'processed', draftCount: await countDrafts(reader, scan.id) };
}

function commitSelection(
  { adapters, connection }: ServiceContext,
  { id: scanId, blocks, rawText, timeZone }: Scan,
  { events, result }: EventSelection,
  settings: Settings,
): Promise<ProcessScanResult> {
  return connection.runTransaction(async (transaction) => {
    const currentScan = await getScan(transaction, scanId);
    if (currentScan?.status !== 'processing') return getExistingResult(transaction, currentScan);
    await updateScan(transaction, scanId, { blocks, rawText, status: events === null ? 'processing' : 'review' });
    const drafts = (events ?? []).map((event) =>
      createExtractedDraft({ id: adapters.idGenerator.createId(), scanId, timeZone }, event, settings),
    );
    await insertDrafts(transaction, ...drafts);
    return result;
  });
}

/** Recognizes and extracts a stored scan, and commits its text and drafts together. Never rejects. */
export async function processScan(
  context: ServiceContext,
  scanId: string,
  rosterScope: RosterScope,
): Promise<ProcessScanResult> {
  const { adapters, connection } = context;
  try {
    const storedScan = await getScan(connection, scanId);
    if (storedScan?.status !== 'processing') return await getExistingResult(connection, storedScan);
    const settings = await getSettings(connection);
    const locale = adapters.localization.getLocalePreferences().languageTag;
    const analysis = await recognizeScan(adapters, storedScan)
      .then((scan) => ({ scan, selection: selectEvents(scan, { locale, settings, rosterScope }) }))
      .catch(() => null);
    if (analysis === null) return { status: 'recognition-failed' };
    return await commitSelection(context, analysis.scan, analysis.selection, settings);
  } catch {
    return { status: 'storage-failed' };
  }
}
