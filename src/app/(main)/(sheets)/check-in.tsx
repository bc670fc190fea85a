import { CheckInSheet } from '@/components/check-in/check-in-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';

export default function CheckInRoute() {
  return <ToolSheetRoute>{(tool) => <CheckInSheet tool={tool} />}</ToolSheetRoute>;
}
