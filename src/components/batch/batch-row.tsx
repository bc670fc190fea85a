import { Pressable, View } from 'react-native';

import { ToolTile } from '@/components/tools/tool-tile';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RowContent } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { CONDITIONS } from '@/constants/appearance';
import { RADIUS, SIZE, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { describeLoanPeriod } from '@/lib/custody-text';
import type { BatchItem } from '@/lib/scan-batch';
import { joinDetails } from '@/lib/text';

const STATUS_TONES: Record<BatchItem['status'], Tone> = {
  ready: 'green',
  held: 'blue',
  unavailable: 'amber',
  not_working: 'red',
};

interface BatchRowProps {
  item: BatchItem;
  isRepeated: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function BatchRow({ item, isRepeated, onPress, onRemove }: BatchRowProps) {
  const styles = useStyles();
  const { tool } = item;
  const tone = STATUS_TONES[item.status];
  const details =
    item.status === 'ready'
      ? {
          subtitle: joinDetails(tool.asset_tag, describeLoanPeriod(tool)),
          trailing: <ConditionChip condition={item.condition} />,
        }
      : { subtitle: item.hint ?? item.reason, subtitleTone: tone };
  return (
    <View style={[styles.row, isRepeated && styles.highlighted]}>
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <RowContent leading={<ToolTile tool={tool} tone={tone} />} title={tool.name} {...details}>
          {isRepeated && (
            <Text variant="captionStrong" color="blue">
              Already scanned
            </Text>
          )}
        </RowContent>
      </Pressable>
      {item.status !== 'ready' && (
        <View style={styles.remove}>
          <IconButton
            icon="close"
            label={`Remove ${tool.name}`}
            variant="plain"
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

function ConditionChip({ condition }: { condition: 'good' | 'issue' }) {
  const theme = useTheme();
  const styles = useStyles();
  const { shortLabel, tone } = CONDITIONS[condition];
  return (
    <View style={[styles.chip, { backgroundColor: theme.tint[tone] }]}>
      <Text variant="chip" color={tone}>
        {shortLabel}
      </Text>
      <Icon name="chevron-down" size={14} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  highlighted: { backgroundColor: theme.inset },
  content: { flex: 1, minHeight: SIZE.row, justifyContent: 'center', paddingVertical: SPACING.sm },
  pressed: { opacity: 0.6 },
  remove: { marginRight: -SPACING.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
}));
