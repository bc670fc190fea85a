import { View } from 'react-native';

import { PegboardBackground } from '@/components/ui/pegboard-background';
import { Text } from '@/components/ui/text';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const EXAMPLE_ROWS = [
  ['Name', 'Tag', 'Location'],
  ['Impact Drill', 'D-01', 'Van 2'],
  ['Step Ladder', 'L-06', 'Yard'],
  ['Laser Level', 'M-03', 'Shelf A1'],
];

/** An illustration: a small spreadsheet on the pegboard. */
export function ExampleTable() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="A spreadsheet with the columns Name, Tag and Location"
      style={styles.board}
    >
      <PegboardBackground />
      <View style={styles.table}>
        {EXAMPLE_ROWS.map((cells, rowIndex) => (
          <View
            key={cells[0]}
            style={[styles.row, rowIndex === 0 ? styles.header : styles.dataRow]}
          >
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                color={rowIndex === 0 ? 'green' : 'secondary'}
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.nameCell, styles.tagCell, styles.locationCell][columnIndex]}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  board: { alignItems: 'center', padding: 20, borderRadius: RADIUS.card, overflow: 'hidden' },
  table: {
    width: '100%',
    maxWidth: 290,
    borderRadius: RADIUS.control,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: 6 },
  header: { backgroundColor: theme.tint.green },
  dataRow: { borderTopWidth: 1, borderTopColor: theme.divider },
  nameCell: { flex: 9 },
  tagCell: { flex: 5 },
  locationCell: { flex: 6 },
}));
