import { Header } from '@/components/nav/header';
import { Screen } from '@/components/ui/screen';

export default function ScanScreen() {
  return (
    <Screen>
      <Header title="Scan" />
    </Screen>
  );
}
