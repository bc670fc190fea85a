import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportReport, RowMessage } from '@/api/generated';
import { CardSegment } from '@/components/ui/card-segment';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SPACING, type Tone } from '@/constants/theme';

interface MessageItem extends RowMessage {
  id: string;
  tone: Tone;
  /** Set on the first item of a section. */
  sectionTitle: string | null;
  isLast: boolean;
}

function buildItems(messages: readonly RowMessage[], title: string, tone: Tone): MessageItem[] {
  return messages.map((message, index) => ({
    ...message,
    id: String(message.row_number),
    tone,
    sectionTitle: index === 0 ? title : null,
    isLast: index === messages.length - 1,
  }));
}

interface RowMessageListProps {
  report: ImportReport;
  footer?: ReactElement;
}

/** Every row that the import leaves out, with the reason. `children` scroll above them. */
export function RowMessageList({
  report,
  footer,
  children,
}: PropsWithChildren<RowMessageListProps>) {
  return (
    <List
      data={[
        ...buildItems(report.errors, 'Problems · not imported', 'red'),
        ...buildItems(report.skipped_rows, 'Skipped', 'grey'),
      ]}
      renderItem={({ item }) => <MessageRow item={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
    />
  );
}

function MessageRow({ item }: { item: MessageItem }) {
  const { sectionTitle } = item;
  const segment = (
    <CardSegment isFirst={sectionTitle !== null} isLast={item.isLast}>
      {sectionTitle === null && <Divider />}
      <View accessible style={styles.row}>
        <Chip label={`Row ${item.row_number}`} tone={item.tone} />
        <Text style={styles.message}>{item.message}</Text>
      </View>
    </CardSegment>
  );
  if (sectionTitle === null) return segment;
  return (
    <View style={styles.section}>
      <Section title={sectionTitle}>{segment}</Section>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  section: { paddingTop: SPACING.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1, minWidth: 150 },
});
