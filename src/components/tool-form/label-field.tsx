import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ScannerOverlay } from '@/components/camera/scanner-view';
import { TextField } from '@/components/forms/text-field';
import type { ToolFormControl } from '@/components/tool-form/use-tool-form';
import { Button } from '@/components/ui/button';

/** The tool's QR value, scanned or typed. */
export function LabelField({ control }: { control: ToolFormControl }) {
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const { field: exactField } = useController({ control, name: 'exact_qr_value' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'qr_value' });

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  function applyScan(label: string) {
    setIsScannerOpen(false);
    exactField.onChange(label);
    onChange(label);
  }

  return (
    <>
      {/* No `maxLength`: a truncated value would be bound, and would never match its label. */}
      <TextField
        ref={ref}
        label="QR label"
        placeholder="Scan or type it"
        value={value}
        onChangeText={onChange}
        error={error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <Button
            label="Scan"
            accessibilityLabel="Scan label"
            icon="scan"
            variant="plain"
            size="regular"
            onPress={openScanner}
          />
        }
      />
      {isScannerOpen && (
        <ScannerOverlay
          hint="Point at the label for this tool"
          onScan={applyScan}
          onClose={() => setIsScannerOpen(false)}
        />
      )}
    </>
  );
}
