import type { User } from '@/api/generated';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { HeldToolsSheet } from '@/components/users/held-tools-sheet';
import { useUserActions } from '@/components/users/use-user-actions';

export function UserActions({ user }: { user: User }) {
  const actions = useUserActions(user);
  return (
    <>
      <ErrorBanner message={actions.errorMessage} />
      {user.active ? (
        <ButtonRow>
          <Button
            label={`Make ${actions.otherRole}`}
            variant="tinted"
            size="regular"
            isLoading={actions.isSavingRole}
            isDisabled={actions.isSavingState}
            onPress={actions.changeRole}
          />
          <Button
            label="Deactivate"
            accessibilityLabel={`Deactivate ${user.display_name}`}
            variant="destructive"
            size="regular"
            isLoading={actions.isSavingState}
            isDisabled={actions.isSavingRole}
            onPress={actions.deactivateUser}
          />
        </ButtonRow>
      ) : (
        <Button
          label="Reactivate"
          variant="tinted"
          size="regular"
          isLoading={actions.isSavingState}
          onPress={actions.reactivateUser}
        />
      )}
      {actions.sheetProps && <HeldToolsSheet user={user} {...actions.sheetProps} />}
    </>
  );
}
