import { useState } from 'react';

import { CheckOutSheet } from '@/components/check-out/check-out-sheet';
import { ReportProblemSheet } from '@/components/problems/report-problem-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';
import type { ProblemValues } from '@/lib/field-forms';

export default function CheckOutRoute() {
  const [problem, setProblem] = useState<Partial<ProblemValues> | null>(null);
  return (
    <ToolSheetRoute>
      {(tool) =>
        problem ? (
          <ReportProblemSheet tool={tool} defaults={problem} />
        ) : (
          <CheckOutSheet
            tool={tool}
            onReportProblem={(note) => setProblem({ description: note, severity: 'high' })}
          />
        )
      }
    </ToolSheetRoute>
  );
}
