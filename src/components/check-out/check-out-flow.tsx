import { useState, type ComponentType } from 'react';

import type { Tool } from '@/api/generated';
import { ReportProblemSheet } from '@/components/problems/report-problem-sheet';
import { ToolSheetRoute } from '@/components/tools/tool-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

export interface CheckOutSheetProps {
  tool: Tool;
  /** Called with the note so far when the user reports a tool that is not working. */
  onReportProblem: (note: string) => void;
}

/** Shows `sheet` for the route's tool, then a High problem report if the sheet asks for one. */
export function CheckOutFlow({ sheet: Sheet }: { sheet: ComponentType<CheckOutSheetProps> }) {
  const [problemNote, setProblemNote] = useState<string | null>(null);
  return (
    <ToolSheetRoute>
      {(tool) =>
        problemNote === null ? (
          <Sheet tool={tool} onReportProblem={setProblemNote} />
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

export function NotWorkingFooter({ onReportProblem }: { onReportProblem: () => void }) {
  return (
    <>
      <ErrorBanner message="You can't take a tool that isn't working" />
      <Button label="Report problem" icon="flag" onPress={onReportProblem} />
    </>
  );
}
