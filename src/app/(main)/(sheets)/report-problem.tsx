import { useLocalSearchParams } from 'expo-router';

import { ReportProblemSheet } from '@/components/problems/report-problem-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';

/** `severity=high` preselects High, for a tool that was just found not working. */
export default function ReportProblemRoute() {
  const { severity } = useLocalSearchParams<{ severity?: string }>();
  return (
    <ToolSheetRoute>
      {(tool) => (
        <ReportProblemSheet tool={tool} defaults={severity === 'high' ? { severity } : {}} />
      )}
    </ToolSheetRoute>
  );
}
