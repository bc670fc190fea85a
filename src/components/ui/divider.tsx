import { View } from 'react-native';

import { SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** A horizontal line. With `isInset`, it starts where the title of a row starts. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((theme) => ({
  divider: { height: 1, backgroundColor: theme.divider },
  inset: { marginLeft: SPACING.lg + SIZE.tile + SPACING.md, marginRight: SPACING.lg },
}));
