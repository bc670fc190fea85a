import { MarkFoundSheet } from '@/components/missing/mark-found-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';

export default function MarkFoundRoute() {
  return <ToolSheetRoute>{(tool) => <MarkFoundSheet tool={tool} />}</ToolSheetRoute>;
}
