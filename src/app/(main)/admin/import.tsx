import { usePreventRemove } from 'expo-router/react-navigation';

import { ColumnsStep } from '@/components/imports/columns-step';
import { FileStep } from '@/components/imports/file-step';
import { ResultStep } from '@/components/imports/result-step';
import { ReviewStep } from '@/components/imports/review-step';
import { useImportFlow } from '@/components/imports/use-import-flow';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { Screen, ScreenToolbar } from '@/components/ui/screen';
import { StepIndicator } from '@/components/ui/step-indicator';
import { formatCount, joinDetails } from '@/lib/text';

const IMPORT_STEPS = { file: 'File', columns: 'Columns', review: 'Review', result: 'Done' };

export default function ImportScreen() {
  const flow = useImportFlow();
  const { draft } = flow;
  const step = draft?.step ?? 'file';
  // A save cannot be cancelled, so leaving during one closes the screen.
  const hasPreviousStep = (step === 'columns' || step === 'review') && !flow.isSaving;
  usePreventRemove(hasPreviousStep, flow.openPreviousStep);

  return (
    <Screen>
      <Header
        title="Import tools"
        subtitle={
          draft
            ? joinDetails(formatCount(draft.report.row_count, 'row'), draft.options.file.name)
            : 'From a spreadsheet'
        }
        onBack={hasPreviousStep ? flow.openPreviousStep : goBack}
      />
      <OfflineNotice />
      <ScreenToolbar>
        <StepIndicator
          label="Import"
          steps={Object.values(IMPORT_STEPS)}
          currentIndex={Object.keys(IMPORT_STEPS).indexOf(step)}
        />
      </ScreenToolbar>
      {!draft && <FileStep flow={flow} />}
      {draft?.step === 'columns' && <ColumnsStep flow={flow} draft={draft} />}
      {draft?.step === 'review' && <ReviewStep flow={flow} draft={draft} />}
      {draft?.step === 'result' && <ResultStep report={draft.report} />}
    </Screen>
  );
}
