export const captureSource = {
  title: 'Snap an event',
  takePhoto: 'Take photo',
  chooseFromLibrary: 'Choose from library',
  crop: 'Crop before scanning',
  hint: 'A flyer, a schedule or a screenshot. Choose up to {{count}} at once.',
  cancelled: 'No photo was chosen.',
  'permission-denied': {
    camera: 'Camera access is off. Turn it on in Settings to photograph an event.',
    library: 'Photo access is off. Turn it on in Settings to choose a photo.',
  },
  failed: {
    camera: "The camera couldn't take a photo. Try again, or choose one from your library.",
    library: "That photo couldn't be opened. If it's in the cloud, download it first, or choose another.",
  },
} as const;
