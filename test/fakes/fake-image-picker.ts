import { createFakePermissionGate, createPermissionGateState, type PermissionGateState } from './fake-permission-gate';
import type { ImagePicker, IncomingImage, PickResult } from '../../src/ports/image-picker';

interface ImagePickerState {
  camera: PermissionGateState;
  library: PermissionGateState;
  /** Queue for `capturePhoto` and `pickImages`. When it is empty, the user cancels. */
  pickResults: PickResult[];
  /** Queue for `cropImage`. When it is empty, the crop succeeds. */
  cropResults: PickResult[];
  /** The photo that the camera wrote after the system had ended the app. */
  interruptedPhoto: IncomingImage | null;
  /** URIs that the picker has returned and `deleteTemporaryFiles` has not deleted. */
  temporaryUris: string[];
}

export interface FakeImagePicker extends ImagePicker {
  state: ImagePickerState;
  /** Queues one `picked` result that holds `images`. */
  queueImages: (images: IncomingImage[]) => void;
}

export function createIncomingImage(overrides: Partial<IncomingImage> = {}): IncomingImage {
  return { uri: 'file:///temporary/image.jpg', byteCount: 2_000_000, capturedAt: null, ...overrides };
}

export function createImagePickerState(overrides: Partial<ImagePickerState> = {}): ImagePickerState {
  return {
    camera: createPermissionGateState(),
    library: createPermissionGateState(),
    pickResults: [],
    cropResults: [],
    interruptedPhoto: null,
    temporaryUris: [],
    ...overrides,
  };
}

export function createFakeImagePicker(state = createImagePickerState()): FakeImagePicker {
  function recordTemporaryFiles(result: PickResult): PickResult {
    if (result.status === 'picked') state.temporaryUris.push(...result.images.map(({ uri }) => uri));
    return result;
  }

  async function takePickResult(permissionState: PermissionGateState): Promise<PickResult> {
    const permission = await createFakePermissionGate(permissionState).requestPermission();
    if (permission !== 'granted') return { status: 'permission-denied' };
    return recordTemporaryFiles(state.pickResults.shift() ?? { status: 'cancelled' });
  }

  return {
    state,
    capturePhoto: () => takePickResult(state.camera),
    async recoverPhoto() {
      const image = state.interruptedPhoto;
      state.interruptedPhoto = null;
      return recordTemporaryFiles(image ? { status: 'picked', images: [image] } : { status: 'cancelled' });
    },
    pickImages: () => takePickResult(state.library),
    cropImage: async (image) =>
      recordTemporaryFiles(
        state.cropResults.shift() ?? { status: 'picked', images: [{ ...image, uri: `${image.uri}.cropped.jpg` }] },
      ),
    async deleteTemporaryFiles() {
      state.interruptedPhoto = null;
      state.temporaryUris = [];
    },
    queueImages: (images) => void state.pickResults.push({ status: 'picked', images }),
  };
}
