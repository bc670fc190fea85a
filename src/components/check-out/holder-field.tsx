import { HolderButton, type HolderProps } from '@/components/check-out/holder-button';
import { LIMITED_FONT_SCALE } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export function HolderField(props: HolderProps) {
  const styles = useStyles();
  return (
    <HolderButton {...props} style={styles.field}>
      <Icon name="person-circle" size={26} color={props.holder ? 'blue' : 'secondary'} />
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        style={styles.name}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        For {props.holder?.display_name ?? 'you'}
      </Text>
      <Text variant="bodyStrong" color="blue" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        Change
      </Text>
    </HolderButton>
  );
}

const useStyles = createThemedStyles((theme) => ({
  field: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 15,
    borderRadius: RADIUS.control,
    backgroundColor: theme.inset,
  },
  name: { flex: 1 },
}));
