import { useState } from 'react';

import { ReportProblemSheet } from '@/components/problems/report-problem-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';
import { AcceptTransferSheet } from '@/components/transfers/accept-transfer-sheet';

export default function AcceptTransferRoute() {
  const [problemNote, setProblemNote] = useState<string | null>(null);
  return (
    <ToolSheetRoute>
      {(tool) =>
        problemNote === null ? (
          <AcceptTransferSheet tool={tool} onReportProblem={setProblemNote} />
        ) : (
          <ReportProblemSheet
            tool={tool}
            defaults={{ description: problemNote, severity: 'high' }}
          />
        )
      }
    </ToolSheetRoute>
  );
}
