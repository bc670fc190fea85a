import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { List } from '@/components/ui/list';
import { ListCell } from '@/components/ui/list-cell';

function buildList(ids: string[]) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <List data={ids.map((id) => ({ id }))} renderItem={({ item }) => <Text>{item.id}</Text>} />
    </SafeAreaInsetsContext>
  );
}

it('ignores a layout event that arrives after its row was removed', () => {
  render(buildList(['drill', 'saw']));
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1)!.findByType(View).props;

  screen.rerender(buildList(['drill']));

  const event = { nativeEvent: { layout: { width: 320, height: 66 } } };
  expect(() => act(() => onLayout(event))).not.toThrow();
});
