import { deleteCachedFiles } from '../../src/adapters/file-system';
import { createShareInboxAdapter } from '../../src/adapters/sharing/share-inbox-adapter';
import { createShareSheetAdapter } from '../../src/adapters/sharing/share-sheet-adapter';
import type { PhonePlatform } from '../../src/ports/system';
import { createFakeAppLifecycle } from '../fakes/fake-app-lifecycle';
import { createIncomingImage } from '../fakes/fake-image-picker';
import { createFakeShareInbox } from '../fakes/fake-share-inbox';
import { createFakeShareSheet } from '../fakes/fake-share-sheet';
import { CACHE_URI, createFileSystemModel } from '../library-models/file-system-model';
import { createSharingModel } from '../library-models/sharing-model';

const CALENDAR_FILE = { fileName: 'Spring Fair.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR\r\n' };

function createFakeSubject() {
  const inbox = createFakeShareInbox();
  const sheet = createFakeShareSheet();
  function receiveShare(texts: string[], imageContents: string[] = []) {
    const images = imageContents.map(({ length }, index) =>
      createIncomingImage({ uri: `file:///${index}`, byteCount: length }),
    );
    inbox.receiveShare({ texts, images });
  }
  return { inbox, sheet, state: sheet.state, receiveShare };
}

function createAdapterSubject(platform: PhonePlatform) {
  const fileSystem = createFileSystemModel(platform);
  const model = createSharingModel(platform, fileSystem);
  const appLifecycle = createFakeAppLifecycle();
  const inbox = createShareInboxAdapter({ ...model, fileSystem: fileSystem.library }, appLifecycle);
  return {
    ...model,
    inbox,
    sheet: createShareSheetAdapter(model.sharing, fileSystem.library),
    fileSystem,
    appLifecycle,
  };
}

describe.each([
  { name: 'fake', createSubject: createFakeSubject },
  { name: 'iOS adapter', createSubject: () => createAdapterSubject('ios') },
  { name: 'Android adapter', createSubject: () => createAdapterSubject('android') },
])('ShareInbox and ShareSheet contract: $name', ({ createSubject }) => {
  test('shared text and URLs are returned as text until the inbox is cleared', async () => {
    const { inbox, receiveShare } = createSubject();
    const texts = ['Dinner on Friday at 7', 'https://example.com/events?id=1'];
    receiveShare(texts);
    await inbox.getSharedContent();
    expect(await inbox.getSharedContent()).toEqual({ images: [], texts });
    await inbox.clearSharedContent();
    expect(await inbox.getSharedContent()).toEqual({ images: [], texts: [] });
  });

  test('21 shared images are all returned, in order and with their sizes', async () => {
    const { inbox, receiveShare } = createSubject();
    const byteCounts = Array.from({ length: 21 }, (_value, index) => index + 1);
    const imageContents = byteCounts.map((byteCount) => 'x'.repeat(byteCount));
    receiveShare([], imageContents);
    expect((await inbox.getSharedContent()).images.map(({ byteCount }) => byteCount)).toEqual(byteCounts);
  });

  test('a share notifies the listener until it unsubscribes', () => {
    const { inbox, receiveShare } = createSubject();
    const listener = jest.fn();
    const unsubscribe = inbox.subscribeToShares(listener);
    receiveShare(['first']);
    unsubscribe();
    receiveShare(['second']);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('shareFile passes the name, type and content of each file', async () => {
    const { sheet, state } = createSubject();
    const files = [CALENDAR_FILE, { ...CALENDAR_FILE, content: 'changed' }];
    for (const file of files) await sheet.shareFile(file);
    expect(state.sharedFiles).toEqual(files);
  });

  test('shareFile rejects when the share sheet fails', async () => {
    const { sheet, state } = createSubject();
    state.isAvailable = false;
    await expect(sheet.shareFile(CALENDAR_FILE)).rejects.toThrow();
  });
});

describe.each(['ios', 'android'] as const)('sharing adapters on %s', (platform) => {
  test('capturedAt is read from the EXIF data of a shared image', async () => {
    const { inbox, receiveShare } = createAdapterSubject(platform);
    receiveShare([], ['\xFF\xD8\xFF\xE1Exif\x00\x00MM\x90\xE22027:02:01 21:30:10\x00\xFF', '\x89PNG']);
    expect((await inbox.getSharedContent()).images).toMatchObject([
      { capturedAt: '2027-02-01T21:30' },
      { capturedAt: null },
    ]);
  });

  test('a shared image that cannot be opened is returned without metadata', async () => {
    const { inbox, receiveShare, fileSystem } = createAdapterSubject(platform);
    receiveShare([], ['image']);
    fileSystem.state.files.clear();
    expect((await inbox.getSharedContent()).images).toMatchObject([{ byteCount: null, capturedAt: null }]);
  });

  test('the listener is notified on foreground and not for other links', () => {
    const { inbox, openLink, appLifecycle } = createAdapterSubject(platform);
    const listener = jest.fn();
    inbox.subscribeToShares(listener);
    openLink('photocalendar://event/1');
    expect(listener).not.toHaveBeenCalled();
    appLifecycle.enterForeground();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an outgoing file stays in its directory and is deleted by the next share or launch', async () => {
    const { sheet, fileSystem } = createAdapterSubject(platform);
    await sheet.shareFile(CALENDAR_FILE);
    await sheet.shareFile({ ...CALENDAR_FILE, fileName: '../AC/DC #1.ics' });
    expect(fileSystem.listFileUris(CACHE_URI)).toEqual([`${CACHE_URI}/outgoing-files/..-AC-DC -1.ics`]);
    deleteCachedFiles(fileSystem.library);
    expect(fileSystem.listFileUris(CACHE_URI)).toEqual([]);
  });
});
