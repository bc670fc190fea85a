import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

/** The first match wins, so a specific pattern precedes a general one. */
const GLYPH_PATTERNS: [RegExp, MaterialDesignIconsIconName][] = [
  [/hand ?saw|hacksaw|reciprocating|jig ?saw/i, 'hand-saw'],
  [/saws?\b/i, 'circular-saw'],
  [/grinder|sander|polisher/i, 'saw-blade'],
  [/ladder|scaffold|platform/i, 'ladder'],
  [/drill|driver|rotary hammer/i, 'screwdriver'],
  [/hammer|mallet|breaker/i, 'hammer'],
  [/pipe wrench/i, 'pipe-wrench'],
  [/wrench|spanner|ratchet|socket/i, 'wrench'],
  [/\blevels?\b/i, 'spirit-level'],
  [/\btapes?\b|measur/i, 'tape-measure'],
  [/thermometer/i, 'thermometer'],
  [/camera|imager/i, 'camera'],
  [/meters?\b|tester|analy[sz]er|tracer/i, 'meter-electric'],
  [/gauge|compressor|detector|finder|locator/i, 'gauge'],
  [/generator/i, 'generator-portable'],
  [/plier|cutter|crimp|stripper|snips/i, 'pliers'],
  [/knife|knives/i, 'box-cutter'],
  [/vacuum|\bvac\b|extractor/i, 'vacuum'],
  [/lights?\b|lighting|lamp/i, 'spotlight-beam'],
  [/solder|weld|torch/i, 'soldering-iron'],
  [/heat gun/i, 'hair-dryer'],
  [/nail|stapler/i, 'nail'],
  [/battery|batteries|charger/i, 'battery-charging'],
  [/\bcords?\b|\breels?\b/i, 'power-plug'],
  [/pipe|conduit|bender/i, 'pipe'],
  [/pump/i, 'pump'],
  [/\bfans?\b|blower|heater/i, 'fan'],
  [/hoist|winch|puller|\blifts?\b/i, 'hook'],
  [/dolly|trolley|\bcarts?\b|hand truck|\bjacks?\b/i, 'dolly'],
  [/shovel|spade/i, 'shovel'],
  [/mower|trimmer/i, 'mower'],
  [/spray|paint|washer/i, 'spray'],
  [/excavator|backhoe|trencher|loader/i, 'excavator'],
  [/radio/i, 'radio-handheld'],
  [/laptop|tablet/i, 'laptop'],
  [/printer|label maker/i, 'printer'],
  [/harness|helmet|safety/i, 'hard-hat'],
];

function matchGlyph(text: string): MaterialDesignIconsIconName | undefined {
  return GLYPH_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}

/** Chooses the picture of a tool that has no photo. */
export function getToolGlyph(name: string, category: string | null): MaterialDesignIconsIconName {
  return matchGlyph(name) ?? matchGlyph(category ?? '') ?? 'tools';
}
