import { useState } from 'react';

import type { InviteResult, Role } from '@/api/generated';
import { InviteForm } from '@/components/invites/invite-form';
import { InviteResults } from '@/components/invites/invite-results';
import type { InviteFormValues } from '@/components/invites/use-invite-form';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';

type Step =
  | { name: 'form'; values: InviteFormValues }
  | { name: 'results'; results: InviteResult[]; role: Role };

const FIRST_STEP: Step = { name: 'form', values: { emails: '', role: 'employee' } };

export default function InviteScreen() {
  const { organisation } = useSession();
  const [step, setStep] = useState(FIRST_STEP);
  return (
    <Screen>
      <Header title="Invite people" subtitle={`To ${organisation.name}`} onBack={goBack} />
      {step.name === 'form' ? (
        <InviteForm
          defaultValues={step.values}
          onBatchSent={(results, role) => setStep({ name: 'results', results, role })}
        />
      ) : (
        <InviteResults
          results={step.results}
          onCorrect={(emails) =>
            setStep({ name: 'form', values: { emails: emails.join('\n'), role: step.role } })
          }
        />
      )}
    </Screen>
  );
}
