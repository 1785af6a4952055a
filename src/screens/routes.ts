import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IncomingImage } from '../ports/image-picker';
import type { ScanInput } from '../services/scans/scan-service';

// React Navigation requires an implicit index signature, which an interface lacks.
// eslint-disable-next-line @typescript-eslint/consistent-type-definitions
export type RouteParameters = {
  Home: undefined;
  CaptureSource: undefined;
  VoiceCapture: undefined;
  TextEntry: { initialText: string } | undefined;
  /** Imports new inputs, or resumes a stored scan. `queuedScanIds` are the scans to open after this one. */
  Processing: { inputs: ScanInput[] } | { scanId: string; queuedScanIds?: string[] };
  /**
   * Shows the unsaved drafts of `scanId`, or only `draftId`, which may be a saved event.
   * With `isBlank`, the draft was just created, and leaving without an edit removes it.
   */
  Review: { scanId: string; draftId?: string; isBlank?: boolean; queuedScanIds?: string[] };
  ScanDetail: { scanId: string };
  ImageViewer: { scanId: string };
  EventDetail: { draftId: string };
  Settings: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, RouteName>;

export function createPhotoImport(images: IncomingImage[]): RouteParameters['Processing'] {
  return { inputs: images.map((image) => ({ source: 'photo', image })) };
}
