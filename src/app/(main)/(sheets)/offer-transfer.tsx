import { ToolSheetRoute } from '@/components/tools/tool-sheet';
import { OfferTransferSheet } from '@/components/transfers/offer-transfer-sheet';

export default function OfferTransferRoute() {
  return <ToolSheetRoute>{(tool) => <OfferTransferSheet tool={tool} />}</ToolSheetRoute>;
}
