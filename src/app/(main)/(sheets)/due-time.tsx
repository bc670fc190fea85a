import { DueTimeSheet } from '@/components/tools/due-time-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';

export default function DueTimeRoute() {
  return <ToolSheetRoute>{(tool) => <DueTimeSheet tool={tool} />}</ToolSheetRoute>;
}
