import { NameSheet } from '@/components/settings/name-sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { useUpdateProfile } from '@/hooks/use-auth';
import { useSession } from '@/hooks/use-session';
import { displayNameSchema } from '@/lib/account-fields';

export default function EditNameRoute() {
  const { user } = useSession();
  const updateProfile = useUpdateProfile();
  return (
    <NameSheet
      title="Edit your name"
      subtitle="Shown on the tools you hold"
      field={{
        label: 'Your name',
        icon: 'person-outline',
        autoComplete: 'name',
        maxLength: MAX_LENGTH.displayName,
      }}
      schema={displayNameSchema}
      initialName={user.display_name}
      saveState={updateProfile}
      onSave={(name, callbacks) => updateProfile.mutate({ display_name: name }, callbacks)}
    />
  );
}
