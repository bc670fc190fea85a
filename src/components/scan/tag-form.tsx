import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Tool } from '@/api/generated';
import { TextField } from '@/components/forms/text-field';
import { useOverlayAutoFocus } from '@/components/forms/use-overlay-auto-focus';
import { Button } from '@/components/ui/button';
import { MAX_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useToolResolver } from '@/hooks/use-tool-resolver';
import { useToolLookup } from '@/hooks/use-tools';

interface TagFormProps {
  /** In a `sheet` the form is the main action and takes the focus. */
  layout: 'sheet' | 'inline';
  onFound: (tool: Tool) => void;
}

/** Manual entry of an asset tag, or of the text in a label. */
export function TagForm({ layout, onFound }: TagFormProps) {
  const { isOnline } = useSyncStatus();
  const autoFocusProps = useOverlayAutoFocus(layout === 'sheet');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { resolveTool, isPulling } = useToolResolver({
    findTool: useToolLookup().findByTypedText,
    onFound: (tool) => {
      Keyboard.dismiss();
      setText('');
      onFound(tool);
    },
    onNotFound: (tag) =>
      setError(`No tool ${isOnline ? '' : 'on this phone '}has the tag “${tag}”`),
  });

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  function submitTag() {
    const tag = text.trim();
    setError(tag === '' ? 'Type the tag printed on the tool' : undefined);
    if (tag !== '') resolveTool(tag);
  }

  return (
    <View style={[styles.form, styles[layout]]}>
      <TextField
        label="Asset tag"
        icon="pricetag-outline"
        placeholder="For example, D-01"
        value={text}
        onChangeText={changeText}
        error={error}
        {...autoFocusProps}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        maxLength={MAX_LENGTH.qrValue}
        onSubmitEditing={submitTag}
      />
      <Button
        label="Find tool"
        {...(layout === 'inline' && { variant: 'tinted', size: 'regular' })}
        isLoading={isPulling}
        onPress={submitTag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  sheet: { paddingBottom: SPACING.sm },
  inline: { paddingTop: SPACING.xs },
});
