import { createContext, type PropsWithChildren } from 'react';

export const MAX_FONT_SCALE = 2;
export const LIMITED_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits large text in an area that does not scroll, so that the content keeps its room. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
