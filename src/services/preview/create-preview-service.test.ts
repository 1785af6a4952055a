import { createTestServices, importScan, listAllScans } from '../../../test/support/create-test-services';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { DEFAULT_SETTINGS } from '../../domain/settings';

test('a preview equals the drafts of an import and stores nothing', async () => {
  const { services } = await createTestServices();
  await services.settings.updateSettings({ defaultDurationMinutes: 30, defaultReminderMinutes: 5 });
  const text = 'Dentist tomorrow at 3 pm';
  const preview = services.preview.previewEvents('voice', text, await services.settings.getSettings());
  expect(await listAllScans(services)).toEqual([]);

  const [draft] = (await importScan(services, { source: 'voice', text })).drafts;
  expect(preview.drafts).toEqual([{ ...draft, id: 'preview-0', scanId: 'preview' }]);
});

test('text above MAX_TEXT_LENGTH has no preview', async () => {
  const { services } = await createTestServices();
  const preview = services.preview.previewEvents('text', 'a'.repeat(MAX_TEXT_LENGTH + 1), DEFAULT_SETTINGS);
  expect(preview).toEqual({ status: 'text-too-long', textLength: 50_001 });
});
