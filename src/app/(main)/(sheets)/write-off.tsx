import { WriteOffSheet } from '@/components/missing/write-off-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';

export default function WriteOffRoute() {
  return <ToolSheetRoute>{(tool) => <WriteOffSheet tool={tool} />}</ToolSheetRoute>;
}
