import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { ToolCard } from '@/components/my-tools/tool-card';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { CardList } from '@/components/ui/list';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useSyncNow } from '@/hooks/use-sync-status';
import { isToolMissing } from '@/lib/tool-state';

interface MyToolListProps {
  heldTools: readonly Tool[];
  offeredTools: readonly Tool[];
}

function NoHeldTools() {
  return (
    <EmptyState
      icon="briefcase-outline"
      title="You have no tools checked out"
      message="Scan a label to check one out."
      action={{ label: 'Scan a tool', icon: 'scan', onPress: () => router.navigate('/scan') }}
    />
  );
}

function Offers({ heldTools, offeredTools }: MyToolListProps) {
  if (offeredTools.length === 0) return null;
  return (
    <View style={styles.offers}>
      <Section title="Offered to you">
        {offeredTools.map((tool) => (
          <ToolCard key={tool.id} tool={tool} />
        ))}
      </Section>
      {heldTools.length > 0 && <Section title="Checked out" />}
    </View>
  );
}

export function MyToolList({ heldTools, offeredTools }: MyToolListProps) {
  const { mutateAsync: syncNow } = useSyncNow();

  if (heldTools.length + offeredTools.length === 0) {
    return (
      <ScreenBody onRefresh={syncNow}>
        <ToolCacheGate subject="your tools">
          <NoHeldTools />
        </ToolCacheGate>
      </ScreenBody>
    );
  }

  const returnableIds = heldTools.filter((tool) => !isToolMissing(tool)).map(({ id }) => id);
  return (
    <>
      <CardList
        data={heldTools}
        renderItem={({ item }) => <ToolCard tool={item} />}
        ListHeaderComponent={<Offers heldTools={heldTools} offeredTools={offeredTools} />}
        ListEmptyComponent={<NoHeldTools />}
        onRefresh={syncNow}
      />
      {returnableIds.length > 1 && (
        <ScreenFooter isAboveTabBar>
          <Button
            label="Return all"
            icon="arrow-undo"
            variant="tinted"
            size="regular"
            onPress={() =>
              router.navigate({
                pathname: '/return-all',
                params: { toolIds: returnableIds.join(',') },
              })
            }
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: SPACING.lg, paddingBottom: SPACING.sm },
});
