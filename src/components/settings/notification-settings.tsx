import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import { SwitchRow } from '@/components/forms/switch-row';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/context/services';
import { useUpdateProfile } from '@/hooks/use-auth';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useSession } from '@/hooks/use-session';

interface PreferenceSwitchProps {
  name: 'reminders_enabled' | 'mail_enabled';
  title: string;
  subtitle: string;
  leading: ReactNode;
}

function showSaveError(error: Error): void {
  showToast({ kind: 'error', title: "Couldn't save the setting", message: getErrorMessage(error) });
}

/** Shows the new value while it is being saved, and returns to the old one if the save fails. */
function PreferenceSwitch({ name, ...rowProps }: PreferenceSwitchProps) {
  const { user } = useSession();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const pendingValue = isPending ? variables[name] : undefined;
  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? user[name]}
      isDisabled={isPending}
      onChange={(isEnabled) => updateProfile({ [name]: isEnabled }, { onError: showSaveError })}
    />
  );
}

export function NotificationSettings() {
  const { user, isAdmin } = useSession();
  const { openSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const lacksPermission = permission !== null && permission !== 'granted';
  const isBlocked = permission === 'blocked';
  return (
    <Section title="Notifications">
      <RowGroup>
        <PreferenceSwitch
          name="reminders_enabled"
          leading={<IconTile icon="alarm" tone="violet" />}
          title="Due-back reminders"
          subtitle="Before and when a tool is due"
        />
        {user.reminders_enabled && lacksPermission && (
          <Row
            leading={<IconTile icon="notifications-off" tone="amber" />}
            title={isBlocked ? 'Allow in Settings' : 'Allow notifications'}
            subtitle="Notifications are off on this phone, so reminders won't appear"
            subtitleTone="amber"
            onPress={isBlocked ? openSettings : requestPermission}
          />
        )}
        <PreferenceSwitch
          name="mail_enabled"
          leading={<IconTile icon="mail" tone="blue" />}
          title="Email updates"
          subtitle={isAdmin ? 'Alerts and a morning digest' : 'Your repairs and overdue tools'}
        />
      </RowGroup>
    </Section>
  );
}
