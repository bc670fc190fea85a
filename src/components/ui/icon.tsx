import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ForegroundColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme.foreground[color]} />;
}
