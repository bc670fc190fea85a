import { useController } from 'react-hook-form';

import { FormPhotoField } from '@/components/camera/form-photo-field';
import type { CheckInDraft } from '@/components/check-in/use-check-in-draft';
import { ChoiceGroup, type Choice } from '@/components/forms/choice-group';
import { Field } from '@/components/forms/field';
import { NoteField } from '@/components/forms/note-field';
import { ConditionChoice } from '@/components/tools/condition-choice';
import type { CheckInValues } from '@/lib/field-forms';

export const RETURN_PHOTO_HINT = 'Fit the whole tool in the photo';

const PRESENCE_CHOICES: Choice<CheckInValues['presence']>[] = [
  {
    value: 'back',
    label: "It's back",
    description: 'No condition is recorded',
    icon: 'checkmark-circle',
    tone: 'green',
  },
  {
    value: 'missing',
    label: "It hasn't come back",
    description: 'Marks the tool as missing',
    icon: 'help-circle',
    tone: 'red',
  },
];

export function CheckInFields({ draft }: { draft: CheckInDraft }) {
  const { control, recordsCondition } = draft;
  const condition = useController({ control, name: 'condition' });
  const presence = useController({ control, name: 'presence' });
  return (
    <>
      <FormPhotoField
        control={control}
        name="photoUris"
        dependentName="note"
        label={recordsCondition ? 'Return photo' : 'Return photo (optional)'}
        hint={RETURN_PHOTO_HINT}
      />
      {recordsCondition ? (
        <ConditionChoice
          value={draft.condition}
          onChange={draft.selectCondition}
          error={condition.fieldState.error?.message}
        />
      ) : (
        <Field label="Where is it?">
          <ChoiceGroup
            label="Where is it?"
            choices={PRESENCE_CHOICES}
            value={presence.field.value}
            onChange={presence.field.onChange}
          />
        </Field>
      )}
      <NoteField
        control={control}
        name="note"
        {...(!recordsCondition && { label: 'Note', placeholder: 'What happened?' })}
      />
    </>
  );
}
