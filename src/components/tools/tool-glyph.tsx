import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import type { Tool } from '@/api/generated';
import type { ForegroundColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getToolGlyph } from '@/lib/tool-glyph';

interface ToolGlyphProps {
  tool: Pick<Tool, 'name' | 'category'>;
  size: number;
  color: ForegroundColor;
}

export function ToolGlyph({ tool, size, color }: ToolGlyphProps) {
  const theme = useTheme();
  const name = getToolGlyph(tool.name, tool.category);
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={theme.foreground[color]} />
  );
}
