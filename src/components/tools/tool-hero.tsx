import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { ToolGlyph } from '@/components/tools/tool-glyph';
import { PegboardBackground } from '@/components/ui/pegboard-background';
import { useMediaSource } from '@/hooks/use-media-source';

/** The tool's glyph on the pegboard, covered by its photo once that has loaded. */
export function ToolHero({ tool }: { tool: Tool }) {
  const getMediaSource = useMediaSource();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = tool.photo_key === null ? null : getMediaSource(tool.photo_key);
  return (
    <View style={[styles.hero, source && styles.withPhoto]}>
      <PegboardBackground />
      <ToolGlyph tool={tool} size={84} color="white" />
      {source && (
        <Pressable
          role="button"
          aria-label={`View photo of ${tool.name}`}
          onPress={() => setIsViewerOpen(true)}
          style={StyleSheet.absoluteFill}
        >
          <Image accessibilityLabel="" source={source} style={StyleSheet.absoluteFill} />
        </Pressable>
      )}
      {source && isViewerOpen && (
        <PhotoViewer sources={[source]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { height: 132, alignItems: 'center', justifyContent: 'center' },
  withPhoto: { height: 200 },
});
