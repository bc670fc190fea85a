import { Header } from '@/components/nav/header';
import { Screen } from '@/components/ui/screen';

export default function AdminScreen() {
  return (
    <Screen>
      <Header title="Admin" />
    </Screen>
  );
}
