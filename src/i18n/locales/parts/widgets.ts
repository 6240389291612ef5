export const widgetsPart = {
  widgets: {
    emptyTitle: 'Nothing to save for',
    emptyMessage: 'Tap to add a wish.',
    noPhotosTitle: 'No photos yet',
    noPhotosMessage: 'Pin a wish that has a photo.',
    jarHeading: 'In the jar',
    chooseWish: 'Choose a wish',
    automatic: 'Automatic',
    automaticHint: 'The first wish on your list',
    emptyJarHint: 'Add a wish, and the jar fills as you save.',
    kindsHeading: 'Widgets',
    kinds: {
      jar: { name: 'Wish jar', description: 'One wish, as a jar that fills.' },
      photoWall: { name: 'Photo wall', description: 'Photos of up to four pinned wishes.' },
      board: { name: 'Wish board', description: 'Your top three wishes and their progress.' },
    },
    tapHint: 'Tap a wish on any widget to add a deposit.',
    instructionsHeading: 'How to set up',
    instructions: {
      iphone: {
        title: 'iPhone',
        text: 'Touch and hold an empty area of the Home Screen. Tap Edit, then Add Widget, and search for Brimful.',
      },
      android: {
        title: 'Android',
        text: 'Touch and hold an empty area of the home screen. Tap Widgets, find Brimful and drag a widget into place.',
      },
      watch: {
        title: 'Apple Watch',
        text: 'Open the Watch app on your iPhone and install Brimful under Available Apps. Your wishes and their progress appear on the watch.',
      },
    },
  },
} as const;
