import type { ImageSize } from '../../src/domain/scan';
import type { ImageStore } from '../../src/ports/image-store';

interface ImageStoreState {
  /** Maps the id of each scan that has stored files to the URI that they were made from. */
  sourceUris: Record<string, string>;
  undecodableUris: string[];
  /** The size that `saveImage` reports. */
  imageSize: ImageSize;
  /** Makes `saveImage` reject. */
  isDiskFull: boolean;
}

export interface FakeImageStore extends ImageStore {
  state: ImageStoreState;
  /** Lists the id of each scan that has a stored image. */
  listScanIds: () => Promise<string[]>;
}

export function createImageStoreState(overrides: Partial<ImageStoreState> = {}): ImageStoreState {
  return {
    sourceUris: {},
    undecodableUris: [],
    imageSize: { width: 1200, height: 1600 },
    isDiskFull: false,
    ...overrides,
  };
}

export function createFakeImageStore(state = createImageStoreState()): FakeImageStore {
  return {
    state,
    async saveImage(scanId, sourceUri) {
      if (state.undecodableUris.includes(sourceUri)) return { status: 'undecodable' };
      if (state.isDiskFull) throw new Error(`ENOSPC: cannot write the image of scan ${scanId}`);
      state.sourceUris[scanId] = sourceUri;
      return {
        status: 'saved',
        image: {
          imagePath: `images/${scanId}.jpg`,
          thumbnailPath: `images/${scanId}.thumbnail.jpg`,
          imageSize: { ...state.imageSize },
        },
      };
    },
    resolveImageUri: (path) => `file:///documents/${path}`,
    async deleteImage(scanId) {
      delete state.sourceUris[scanId];
    },
    listScanIds: async () => Object.keys(state.sourceUris),
  };
}
