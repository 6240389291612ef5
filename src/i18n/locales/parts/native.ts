export const nativePart = {
  watch: {
    emptyMessage: 'Add a wish in Brimful on your iPhone.',
    savedOfTarget: '{{saved}} of {{target}}',
    omittedCount_one: '{{count, number}} more wish is on your iPhone.',
    omittedCount_other: '{{count, number}} more wishes are on your iPhone.',
  },
  // Compiled into the native projects, so the system shows these in the device's language.
  native: {
    cameraPermission: 'Brimful uses the camera when you take a photo for a wish.',
    photosPermission: 'Brimful adds only the photos you choose to a wish.',
    watchNotSyncedTitle: 'Not synced yet',
    watchNotSyncedMessage: 'Open Brimful on your iPhone to see your wishes here.',
  },
} as const;
