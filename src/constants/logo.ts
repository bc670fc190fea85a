/** The mark, a wrench inside scan corners, as SVG paths. The app icons are rendered from it. */
export const LOGO = {
  size: 96,
  cornerStrokeWidth: 7,
  cornersPath:
    'M8 30V22A14 14 0 0 1 22 8H30M66 8H74A14 14 0 0 1 88 22V30' +
    'M88 66V74A14 14 0 0 1 74 88H66M30 88H22A14 14 0 0 1 8 74V66',
  /** Drawn upright with the even-odd fill rule, then turned by `wrenchTransform`. */
  wrenchPath:
    'M40.4 19.1Q42.5 18.2 42.5 20.5V30L48 34L53.5 30V20.5Q53.5 18.2 55.6 19.1' +
    'A15.5 15.5 0 0 1 54.2 46.8V72.5A6.2 6.2 0 0 1 41.8 72.5V46.8A15.5 15.5 0 0 1 40.4 19.1Z' +
    'M48 69.8A2.5 2.5 0 1 0 48 74.8A2.5 2.5 0 1 0 48 69.8Z',
  wrenchTransform: 'rotate(45 48 48)',
} as const;
