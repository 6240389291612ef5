import './WidgetPreviewPage.css';

import type { FileStore } from '@/device/interfaces/FileStore';
import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { COLOR_SCHEMES } from '@/theme/palettes';
import { SCENES } from '@/theme/scenes';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';
import { createIosProps } from '@/widgets/ios/createIosProps';
import { WIDGET_NAMES, type WidgetName } from '@/widgets/selectWidgetWishes';
import { Asset } from 'expo-asset';
import { type MouseEvent, type ReactElement, useState } from 'react';

import { AndroidWidgetView } from './AndroidWidgetView';
import { IosWidgetView } from './IosWidgetView';
import type { Size } from './swiftUi/layoutModel';
import { useThumbnailUris } from './useThumbnailUris';

interface WidgetDimensions {
  smallWidth: number;
  boardWidth: number;
  height: number;
}

const PHONES = {
  Smallest: {
    ios: { smallWidth: 141, boardWidth: 292, height: 141 },
    android: { smallWidth: 110, boardWidth: 250, height: 110 },
  },
  Typical: {
    ios: { smallWidth: 158, boardWidth: 338, height: 158 },
    android: { smallWidth: 158, boardWidth: 338, height: 176 },
  },
  Largest: {
    ios: { smallWidth: 170, boardWidth: 364, height: 170 },
    android: { smallWidth: 170, boardWidth: 364, height: 220 },
  },
};

type PhoneName = keyof typeof PHONES;

const IOS_ENVIRONMENTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  tinted: { colorScheme: 'dark', widgetRenderingMode: 'accented' },
} as const;

interface WidgetRowProps {
  platform: 'iOS' | 'Android';
  mode: string;
  dimensions: WidgetDimensions;
  renderWidget: (widgetName: WidgetName, size: Size) => ReactElement;
}

function WidgetRow({ platform, mode, dimensions, renderWidget }: WidgetRowProps): ReactElement {
  const { smallWidth, boardWidth, height } = dimensions;
  const title = `${platform}, ${mode}`;
  return (
    <section aria-label={title} data-platform={platform} data-mode={mode}>
      <h3>{title}</h3>
      {WIDGET_NAMES.map((widgetName) => {
        const size = { width: widgetName === 'BoardWidget' ? boardWidth : smallWidth, height };
        return (
          <div
            key={widgetName}
            role="group"
            aria-label={widgetName}
            className="widget"
            style={size}
          >
            {renderWidget(widgetName, size)}
          </div>
        );
      })}
    </section>
  );
}

interface WidgetRowsProps {
  snapshot: Snapshot;
  documentFiles: FileStore;
  phoneName: PhoneName;
}

function WidgetRows({ snapshot, documentFiles, phoneName }: WidgetRowsProps): ReactElement {
  const thumbnailUris = useThumbnailUris(snapshot, documentFiles);
  const sceneUris = new Map(
    COLOR_SCHEMES.map((scheme) => [scheme, Asset.fromModule(SCENES[snapshot.theme][scheme]).uri]),
  );
  return (
    <>
      {Object.entries(IOS_ENVIRONMENTS).map(([mode, environment]) => (
        <WidgetRow
          key={mode}
          platform="iOS"
          mode={mode}
          dimensions={PHONES[phoneName].ios}
          renderWidget={(widgetName, size) => (
            <IosWidgetView
              widgetName={widgetName}
              widgetProps={createIosProps(widgetName, snapshot, { thumbnailUris, sceneUris })}
              environment={environment}
              size={size}
            />
          )}
        />
      ))}
      {COLOR_SCHEMES.map((scheme) => (
        <WidgetRow
          key={scheme}
          platform="Android"
          mode={scheme}
          dimensions={PHONES[phoneName].android}
          renderWidget={(widgetName, size) => (
            <AndroidWidgetView
              element={
                renderAndroidWidget({ widgetName, ...size }, snapshot, thumbnailUris)[scheme]
              }
            />
          )}
        />
      ))}
    </>
  );
}

interface WidgetPreviewPageProps {
  snapshot: Snapshot | null;
  documentFiles: FileStore;
  onOpenLink(url: string): void;
}

/** Draws the real layouts of both platforms with browser views, which only approximate native ones. */
export function WidgetPreviewPage({
  snapshot,
  documentFiles,
  onOpenLink,
}: WidgetPreviewPageProps): ReactElement {
  const [phoneName, setPhoneName] = useState<PhoneName>('Typical');

  function openClickedLink(event: MouseEvent): void {
    const url = (event.target as Element).closest('a')?.getAttribute('href');
    if (!url) return;
    event.preventDefault();
    onOpenLink(url);
  }

  return (
    <div className="widget-preview" onClick={openClickedLink}>
      <label>
        Widget size
        <select
          value={phoneName}
          onChange={(event) => setPhoneName(event.target.value as PhoneName)}
        >
          {Object.keys(PHONES).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {snapshot ? (
        <WidgetRows snapshot={snapshot} documentFiles={documentFiles} phoneName={phoneName} />
      ) : (
        <p>The app has not published a snapshot yet.</p>
      )}
    </div>
  );
}
