import { StyleSheet, View } from 'react-native';

import { HolderButton } from '@/components/check-out/holder-button';
import { Button } from '@/components/ui/button';
import { showDialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SIZE, SPACING } from '@/constants/theme';
import type { ScanBatch } from '@/hooks/use-scan-batch';
import { useSession } from '@/hooks/use-session';

interface BatchHeaderProps {
  batch: ScanBatch;
  onTypeTag: () => void;
}

function confirmClear(toolCount: number): Promise<boolean> {
  return showDialog({
    icon: 'trash',
    title: `Clear ${toolCount} scanned tools?`,
    message: "You'd have to scan them again.",
    confirmLabel: 'Clear list',
    isDestructive: true,
  });
}

export function BatchHeader({ batch, onTypeTag }: BatchHeaderProps) {
  const { isAdmin } = useSession();
  const { items, holder } = batch;
  const readyCount = items.filter(({ status }) => status === 'ready').length;

  async function clearItems() {
    if (items.length === 1 || (await confirmClear(items.length))) batch.clearItems();
  }

  const title = (
    <Text variant="heading">
      {items.length} scanned{readyCount > 0 && ` · ${readyCount} ready`}
    </Text>
  );
  return (
    <>
      {isAdmin && readyCount > 0 ? (
        <HolderButton holder={holder} onHolderChange={batch.setHolder} style={styles.title}>
          {title}
          <View style={styles.holder}>
            <Text variant="captionStrong" color="blue" numberOfLines={1} style={styles.holderName}>
              For {holder?.display_name ?? 'you'}
            </Text>
            <Icon name="chevron-down" size={14} color="blue" />
          </View>
        </HolderButton>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <IconButton icon="keypad" label="Type a tag" variant="plain" onPress={onTypeTag} />
      <Button label="Clear" variant="plain" size="regular" onPress={clearItems} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  holder: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  holderName: { flexShrink: 1 },
});
