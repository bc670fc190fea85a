import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Tool } from '@/api/generated';
import { ToolGlyph } from '@/components/tools/tool-glyph';
import { Tile } from '@/components/ui/tile';
import type { Tone } from '@/constants/theme';
import { useMediaSource } from '@/hooks/use-media-source';

interface ToolTileProps {
  tool: Pick<Tool, 'name' | 'category'> & { photo_key?: string | null };
  tone: Tone;
}

/** The tool's glyph, covered by its photo once that has loaded. */
export function ToolTile({ tool, tone }: ToolTileProps) {
  const getMediaSource = useMediaSource();
  return (
    <Tile tone={tone}>
      <ToolGlyph tool={tool} size={24} color={tone} />
      {tool.photo_key ? (
        <Image
          accessibilityLabel=""
          source={getMediaSource(tool.photo_key, 'thumbnail')}
          recyclingKey={tool.photo_key}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Tile>
  );
}
