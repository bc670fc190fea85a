import { ToolSheetRoute } from '@/components/tools/tool-sheet';
import { HandOverSheet } from '@/components/transfers/hand-over-sheet';

export default function HandOverRoute() {
  return <ToolSheetRoute>{(tool) => <HandOverSheet tool={tool} />}</ToolSheetRoute>;
}
