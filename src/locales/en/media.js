export const media = {
  choose: 'Choose a photo',
  remove: 'Remove',
  previous: 'Previous',
  next: 'Next',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fullSizeFailed: 'The full-size image didn’t load',
  limitReached: 'That is the limit of {{maxCount}} images.',
  problems: {
    denied: 'Lotwise isn’t allowed to use the camera',
    unavailable: 'The camera isn’t available. Choose a photo instead.',
    unreadable:
      'That file can’t be opened as a photo. Choose a JPEG or PNG image.',
  },
  scan: {
    title: 'Scans',
    take: 'Scan certificate',
    takeAnother: 'Scan another',
    position: 'Page {{number}} of {{total}}',
    deniedMessage:
      'Without it you can’t scan a certificate. You can still choose a photo or type the details.',
  },
  photo: {
    title: 'Photos',
    take: 'Take a photo',
    takeAnother: 'Take another',
    position: 'Photo {{number}} of {{total}}',
    deniedMessage:
      'Without it you can’t photograph the label or pack. You can still choose a photo or save without one.',
  },
};
