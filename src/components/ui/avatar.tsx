import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import type { Tone } from '@/constants/theme';
import { getInitials } from '@/lib/text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'blue', size }: AvatarProps) {
  return (
    <Tile tone={tone} size={size} isRound>
      <Text variant="subheading" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
