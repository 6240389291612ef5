/** In Services.documentFiles. It holds the snapshot file and Android's widget images. */
export const WIDGET_DIRECTORY = 'widgets';

export const SNAPSHOT_PATH = `${WIDGET_DIRECTORY}/snapshot.json`;
