import { Header } from '@/components/nav/header';
import { Screen } from '@/components/ui/screen';

export default function MyToolsScreen() {
  return (
    <Screen>
      <Header title="MyTools" />
    </Screen>
  );
}
