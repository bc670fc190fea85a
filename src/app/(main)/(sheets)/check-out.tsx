import { CheckOutFlow } from '@/components/check-out/check-out-flow';
import { CheckOutSheet } from '@/components/check-out/check-out-sheet';

export default function CheckOutRoute() {
  return <CheckOutFlow sheet={CheckOutSheet} />;
}
