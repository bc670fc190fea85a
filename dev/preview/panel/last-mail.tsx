import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import type { Backend } from '../backend';

export function LastMail({ backend }: { backend: Backend }): ReactElement {
  const mails = useQuery({ queryKey: ['mails'], queryFn: () => backend.listMails() });
  const mail = mails.data?.[0];

  if (!mail) return <Text color="muted">{mails.error?.message ?? 'No mail yet.'}</Text>;
  return (
    <Card>
      <Text variant="heading">{mail.subject}</Text>
      <Text color="muted">To {mail.recipient}</Text>
      <Text selectable>{mail.body}</Text>
    </Card>
  );
}
