import { Ionicons } from '@react-native-vector-icons/ionicons';
import { StyleSheet, Text, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { PegboardBackground } from '@/components/ui/pegboard-background';
import { FIXED_COLORS, RADIUS, SHADOW, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useSession } from '@/hooks/use-session';

/** A drawing of one printed label, black on white in both themes. Without `tool` it is a blank. */
export function LabelSample({ tool }: { tool?: Pick<Tool, 'name' | 'asset_tag'> }) {
  const { organisation } = useSession();
  return (
    <View accessible role="img" aria-label="Example of a label" style={styles.board}>
      <PegboardBackground />
      <View style={styles.label}>
        <Ionicons name="qr-code-sharp" size={84} color={FIXED_COLORS.black} />
        <View style={styles.texts}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.4}
            style={styles.tag}
          >
            {tool?.asset_tag ?? 'PB-…'}
          </Text>
          {tool && (
            <Text allowFontScaling={false} numberOfLines={2} style={styles.name}>
              {tool.name}
            </Text>
          )}
          <Text allowFontScaling={false} numberOfLines={1} style={styles.organisation}>
            {organisation.name}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  label: {
    width: '100%',
    maxWidth: 270,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOW.floating,
  },
  texts: { flex: 1 },
  tag: { ...TYPOGRAPHY.title, color: FIXED_COLORS.black },
  name: { ...TYPOGRAPHY.body, color: FIXED_COLORS.black },
  organisation: { ...TYPOGRAPHY.caption, color: FIXED_COLORS.black },
});
