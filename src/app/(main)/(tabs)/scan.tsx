import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Tool } from '@/api/generated';
import { BatchDrawer } from '@/components/batch/batch-drawer';
import { BatchResultDrawer } from '@/components/batch/batch-result-drawer';
import { ScannerView } from '@/components/camera/scanner-view';
import { openScannedTool } from '@/components/scan/open-scanned-tool';
import { ScanControls } from '@/components/scan/scan-controls';
import { ScanModeSwitch } from '@/components/scan/scan-mode-switch';
import { ScanPromptSheet, type ScanPrompt } from '@/components/scan/scan-prompt-sheet';
import { TagForm } from '@/components/scan/tag-form';
import { triggerErrorHaptic } from '@/device/haptics';
import { useBatchResults } from '@/hooks/use-batch-results';
import { useScanBatch } from '@/hooks/use-scan-batch';
import { useScanMode, type ScanMode } from '@/hooks/use-scan-mode';
import { useSession } from '@/hooks/use-session';
import { useToolResolver } from '@/hooks/use-tool-resolver';
import { useToolLookup } from '@/hooks/use-tools';

const HINTS: Record<ScanMode, string> = {
  single: "Point at a tool's label",
  batch: 'Scan one label after another',
};

export default function ScanScreen() {
  const { user } = useSession();
  const [mode, setMode] = useScanMode();
  const [prompt, setPrompt] = useState<ScanPrompt | null>(null);
  const batch = useScanBatch();
  const [results, setResults] = useBatchResults();
  const hasResults = results.length > 0;
  const hasBatch = mode === 'batch' && batch.items.length > 0;
  const promptForTag = () => setPrompt({ kind: 'tag' });

  function handleTool(tool: Tool) {
    setPrompt(null);
    if (mode === 'single') return openScannedTool(tool, user.id);
    const { isRepeat } = batch.addTool(tool);
    if (isRepeat) triggerErrorHaptic();
    AccessibilityInfo.announceForAccessibility(
      `${tool.name} ${isRepeat ? 'already scanned' : 'added'}`,
    );
  }

  const { resolveTool, isPulling } = useToolResolver({
    findTool: useToolLookup().findByLabel,
    onFound: handleTool,
    onNotFound: (qrValue) => setPrompt((current) => current ?? { kind: 'unknown_label', qrValue }),
  });
  const isPaused = prompt !== null || batch.isSubmitting || hasResults;
  const hint = isPulling ? 'Looking up this label…' : HINTS[mode];

  return (
    <ScannerView
      header={<ScanModeSwitch mode={mode} onChange={setMode} />}
      hint={isPaused ? null : hint}
      isPaused={isPaused}
      onScan={resolveTool}
      controls={!hasBatch && !hasResults && <ScanControls onTypeTag={promptForTag} />}
      fallback={<TagForm layout="inline" onFound={handleTool} />}
    >
      {hasResults && <BatchResultDrawer results={results} onDone={() => setResults([])} />}
      {hasBatch && !hasResults && (
        <BatchDrawer
          batch={batch}
          onTypeTag={promptForTag}
          onEditCondition={(toolId) => setPrompt({ kind: 'condition', toolId })}
          onPartialResult={setResults}
        />
      )}
      {prompt && (
        <ScanPromptSheet
          prompt={prompt}
          batch={batch}
          onPromptChange={setPrompt}
          onToolFound={handleTool}
        />
      )}
    </ScannerView>
  );
}
