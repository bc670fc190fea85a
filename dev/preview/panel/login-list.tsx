import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { type Api, createApi } from '@/api/api';
import { FieldError } from '@/components/forms/field-error';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useServices } from '@/context/services';
import type { StoredSession } from '@/db/session-repository';

import type { Backend } from '../backend';

async function signInWithMailedCode(
  api: Api,
  backend: Backend,
  email: string,
): Promise<StoredSession> {
  await api.requestCode({ email });
  const [mail] = await backend.listMails(email);
  const { token, user, organisation } = await api.verifyCode({ email, code: mail?.code ?? '' });
  if (!user || !organisation) throw new Error(`${email} is not a user in this database.`);
  return { token, user, organisation };
}

interface LoginListProps {
  backend: Backend;
  onSignIn: (session: StoredSession) => void;
}

export function LoginList({ backend, onSignIn }: LoginListProps): ReactElement {
  const services = useServices();
  const logins = useQuery({ queryKey: ['logins'], queryFn: backend.listLogins });
  const signIn = useMutation({
    mutationFn: (email: string) => signInWithMailedCode(createApi(services), backend, email),
    onSuccess: onSignIn,
  });

  return (
    <>
      <FieldError message={(logins.error ?? signIn.error)?.message} />
      <RowGroup>
        {logins.data?.map(({ display_name, email, role }) => (
          <Row
            key={email}
            leading={<Avatar name={display_name} />}
            title={display_name}
            subtitle={`${role} · ${email}`}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </RowGroup>
    </>
  );
}
