import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

export function PhotoIcon({ size, color }: { size: number; color: string }): ReactElement {
  const svg = [
    '<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">',
    `<g fill="none" stroke="${color}" stroke-width="1.8" stroke-linejoin="round">`,
    '<rect x="2" y="4" width="20" height="16" rx="3.5"/>',
    '<circle cx="8" cy="9.5" r="1.5"/>',
    '<path d="M2.5 18L8 14L11 16L16 11.5L22 16.5"/>',
    '</g></svg>',
  ].join('');
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
