import latinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

// The first family of react-native-web's system font stack that a page can redefine.
const SYSTEM_FONT_FAMILY = 'Segoe UI';

/** Makes Inter the system font, because it resembles the fonts of both phone platforms. */
export function installSystemFont(): void {
  for (const url of [latinExtendedUrl, latinUrl]) {
    const font = new FontFace(SYSTEM_FONT_FAMILY, `url("${url}")`, { weight: '100 900' });
    document.fonts.add(font);
    void font.load();
  }
}
