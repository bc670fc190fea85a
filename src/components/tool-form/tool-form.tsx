import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { goBack } from '@/components/nav/go-back';
import { DetailFields, IdentityFields, LoanFields } from '@/components/tool-form/tool-fields';
import { ToolPhotoField } from '@/components/tool-form/tool-photo-field';
import { useToolForm } from '@/components/tool-form/use-tool-form';
import { useRetireDialog } from '@/components/tools/use-retire-dialog';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { ToolFormValues } from '@/lib/tool-form';

interface ToolFormProps {
  values: ToolFormValues;
  /** The tool to edit. Without it, the form adds one. */
  tool?: Tool;
  /** Offers "Save and add another", which calls this instead of closing the route. */
  onAddAnother?: (savedTool: Tool) => void;
}

type SaveButton = 'save' | 'add_another';

export function ToolForm({ values, tool, onAddAnother }: ToolFormProps) {
  const { control, setFocus, submitForm, errorMessage } = useToolForm(values, tool);
  const [busyButton, setBusyButton] = useState<SaveButton | null>(null);

  async function saveTool(button: SaveButton) {
    setBusyButton(button);
    await submitForm(button === 'add_another' ? onAddAnother : undefined);
    setBusyButton(null);
  }

  return (
    <>
      <ScreenBody>
        <IdentityFields control={control} setFocus={setFocus} isNew={!tool} />
        <ToolPhotoField control={control} />
        <LoanFields control={control} setFocus={setFocus} />
        <DetailFields control={control} setFocus={setFocus} />
        {tool && tool.status !== 'retired' && <RetireButton tool={tool} />}
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner message={errorMessage} />
        <View style={styles.buttons}>
          {onAddAnother && (
            <View style={styles.addAnother}>
              <Button
                label="Save and add another"
                variant="neutral"
                isLoading={busyButton === 'add_another'}
                isDisabled={busyButton === 'save'}
                onPress={() => saveTool('add_another')}
              />
            </View>
          )}
          <View style={styles.save}>
            <Button
              label={tool ? 'Save changes' : 'Save'}
              isLoading={busyButton === 'save'}
              isDisabled={busyButton === 'add_another'}
              onPress={() => saveTool('save')}
            />
          </View>
        </View>
      </ScreenFooter>
    </>
  );
}

function RetireButton({ tool }: { tool: Tool }) {
  const confirmRetire = useRetireDialog();
  return (
    <Button
      label="Retire this tool"
      icon="archive"
      variant="destructive"
      size="regular"
      onPress={async () => {
        if (await confirmRetire(tool)) goBack();
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Not a ButtonRow: two lines of buttons on the keyboard would leave a small phone no room.
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  addAnother: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
