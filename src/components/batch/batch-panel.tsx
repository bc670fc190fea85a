import { Children, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CameraPanel } from '@/components/camera/camera-panel';
import { Divider } from '@/components/ui/divider';
import { SIZE, SPACING } from '@/constants/theme';

interface BatchPanelProps {
  header: ReactNode;
  footer: ReactNode;
  /** The rows scroll to the top when this changes. */
  scrollResetKey?: string;
}

/** The layout of the Scan tab's drawer: rows that scroll between a header and a footer. */
export function BatchPanel({
  header,
  footer,
  scrollResetKey,
  children,
}: PropsWithChildren<BatchPanelProps>) {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [scrollResetKey]);

  return (
    <CameraPanel>
      <View style={styles.header}>{header}</View>
      <ScrollView ref={scrollRef} alwaysBounceVertical={false}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider isInset />}
            {row}
          </>
        ))}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </CameraPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
