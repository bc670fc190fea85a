import { Header } from '@/components/nav/header';
import { Screen } from '@/components/ui/screen';

export default function TicketsScreen() {
  return (
    <Screen>
      <Header title="Tickets" />
    </Screen>
  );
}
