import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface TileProps {
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

/** A decorative tinted square or disc that centres its content. */
export function Tile({
  tone,
  size = SIZE.tile,
  isRound = false,
  children,
}: TileProps & { children: ReactNode }) {
  const theme = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.round : RADIUS.control,
    backgroundColor: theme.tint[tone],
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, ...tileProps }: TileProps & { icon: IconName }) {
  return (
    <Tile {...tileProps}>
      <Icon name={icon} size={(tileProps.size ?? SIZE.tile) / 2} color={tileProps.tone} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
