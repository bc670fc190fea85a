import { NameSheet } from '@/components/settings/name-sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { useUpdateOrganisation } from '@/hooks/use-auth';
import { useSession } from '@/hooks/use-session';
import { organisationNameSchema } from '@/lib/account-fields';

export default function RenameOrganisationRoute() {
  const { organisation } = useSession();
  const updateOrganisation = useUpdateOrganisation();
  return (
    <NameSheet
      title="Rename organisation"
      subtitle="Shown in invites and on labels"
      field={{
        label: 'Organisation name',
        icon: 'business-outline',
        autoComplete: 'organization',
        maxLength: MAX_LENGTH.organisationName,
      }}
      schema={organisationNameSchema}
      initialName={organisation.name}
      saveState={updateOrganisation}
      onSave={(name, callbacks) => updateOrganisation.mutate({ name }, callbacks)}
    />
  );
}
