import { ReportMissingSheet } from '@/components/missing/report-missing-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';

export default function ReportMissingRoute() {
  return <ToolSheetRoute>{(tool) => <ReportMissingSheet tool={tool} />}</ToolSheetRoute>;
}
