import { CheckOutFlow } from '@/components/check-out/check-out-flow';
import { AcceptTransferSheet } from '@/components/transfers/accept-transfer-sheet';

export default function AcceptTransferRoute() {
  return <CheckOutFlow sheet={AcceptTransferSheet} />;
}
