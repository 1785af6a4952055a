export const imageViewer = {
  title: 'Photo',
  image: 'Scanned photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
} as const;
