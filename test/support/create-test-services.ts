import type { ScanPageRequest, ScanSummary } from '../../src/domain/scan-summary';
import type { Adapters } from '../../src/ports/adapters';
import { createServices } from '../../src/services/create-services';
import type { ImportOptions, ScanDetail, ScanInput } from '../../src/services/scans/scan-service';
import type { Services } from '../../src/services/services';
import { createFakeAdapters, type FakeAdapterOptions, type FakeAdapters } from '../fakes/create-fake-adapters';

export interface TestServices {
  adapters: FakeAdapters;
  services: Services;
}

/** Returns new services with open storage. A second call with the same `adapters` simulates a restart. */
export async function launchServices(adapters: Adapters): Promise<Services> {
  const services = createServices(adapters);
  const status = await services.lifecycle.openStorage();
  if (status !== 'ready') throw new Error(`openStorage resolved to "${status}"; expected "ready"`);
  return services;
}

/** Returns the real services over fake adapters and real SQLite. */
export async function createTestServices(options: FakeAdapterOptions = {}): Promise<TestServices> {
  const adapters = createFakeAdapters(options);
  return { adapters, services: await launchServices(adapters) };
}

export function createImportOptions(overrides: Partial<ImportOptions> = {}): ImportOptions {
  return { onProgress: () => undefined, signal: new AbortController().signal, ...overrides };
}

/** Imports one input, or typed text, and returns the stored scan with its drafts. */
export async function importScan(services: Services, input: ScanInput | string): Promise<ScanDetail> {
  const scanInput: ScanInput = typeof input === 'string' ? { source: 'text', text: input } : input;
  const result = await services.scans.importScans([scanInput], createImportOptions());
  const scanId = result.status === 'completed' ? result.items[0]?.scanId : null;
  const detail = scanId ? await services.scans.getScanDetail(scanId) : null;
  if (detail === null) throw new Error(`importScans stored no scan: ${JSON.stringify(result)}`);
  return detail;
}

/** Returns the request for the first page of `query`. */
export function createPageRequest(query = ''): ScanPageRequest {
  return { query, isUnsavedOnly: false, cursor: null };
}

/** Returns the rows of every page of `query`, newest first. */
export async function listAllScans(
  services: Services,
  query = '',
  cursor: number | null = null,
): Promise<ScanSummary[]> {
  const { scans, nextCursor } = await services.scans.listScans({ query, isUnsavedOnly: false, cursor });
  return nextCursor === null ? scans : [...scans, ...(await listAllScans(services, query, nextCursor))];
}
