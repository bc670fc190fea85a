import type { ImportFlow } from '@/components/imports/use-import-flow';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenFooter } from '@/components/ui/screen';

interface ImportFooterProps {
  flow: ImportFlow;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

function describeProgress({ uploadedFraction, isSaving }: ImportFlow): string {
  if (uploadedFraction < 1) return `Uploading… ${Math.floor(uploadedFraction * 100)}%`;
  return isSaving ? 'Saving your tools…' : 'Reading your file…';
}

/** A step's main button, under the progress or the error of its request. */
export function ImportFooter({ flow, ...buttonProps }: ImportFooterProps) {
  return (
    <ScreenFooter>
      <ErrorBanner message={flow.errorMessage} />
      {flow.isBusy && (
        <ProgressBar label={describeProgress(flow)} fraction={flow.uploadedFraction} />
      )}
      <Button isLoading={flow.isBusy} {...buttonProps} />
    </ScreenFooter>
  );
}
