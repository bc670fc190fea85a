import { Header } from '@/components/nav/header';
import { Screen } from '@/components/ui/screen';

export default function MoreScreen() {
  return (
    <Screen>
      <Header title="More" />
    </Screen>
  );
}
