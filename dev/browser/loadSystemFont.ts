/* eslint-disable @typescript-eslint/no-require-imports -- Metro assets are required. */
import { Asset } from 'expo-asset';

const FONT_MODULES: number[] = [
  require('@fontsource-variable/inter/files/inter-extra-opsz-normal.woff2'),
  require('@fontsource-variable/inter/files/inter-latin-ext-opsz-normal.woff2'),
  require('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2'),
];

/** Loads Inter, which page.css applies in place of the phone's system font. */
export async function loadSystemFont(): Promise<void> {
  await Promise.all(
    FONT_MODULES.map(async (fontModule) => {
      const source = `url("${Asset.fromModule(fontModule).uri}")`;
      document.fonts.add(await new FontFace('Inter', source, { weight: '100 900' }).load());
    }),
  );
}
