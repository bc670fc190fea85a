import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { ToolForm } from '@/components/tool-form/tool-form';
import { Screen } from '@/components/ui/screen';
import { useToolLookup } from '@/hooks/use-tools';
import { formatCount } from '@/lib/text';
import { createToolFormValues } from '@/lib/tool-form';
import { suggestNextTag } from '@/lib/tool-suggestions';

export default function NewToolScreen() {
  const { qrValue } = useLocalSearchParams<{ qrValue?: string }>();
  const { findByTypedText } = useToolLookup();
  const [values, setValues] = useState(() => createToolFormValues({ qr_value: qrValue }));
  const [addedCount, setAddedCount] = useState(0);

  // Tools are entered shelf by shelf, so the next one starts with the same storage fields.
  function startNextTool({ asset_tag: savedTag, category, location, default_due_days }: Tool) {
    const nextTag = suggestNextTag(savedTag, (tag) => findByTypedText(tag) !== undefined);
    setValues(createToolFormValues({ asset_tag: nextTag, category, location, default_due_days }));
    setAddedCount(addedCount + 1);
  }

  return (
    <Screen>
      <Header
        title="Add tool"
        subtitle={
          addedCount > 0
            ? `${formatCount(addedCount, 'tool')} added so far`
            : 'A name and a tag are enough to start'
        }
        onBack={goBack}
      />
      <OfflineNotice />
      <ToolForm key={addedCount} values={values} onAddAnother={startNextTool} />
    </Screen>
  );
}
