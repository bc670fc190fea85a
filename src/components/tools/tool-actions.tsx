import { router } from 'expo-router';

import type { Tool } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ScreenFooter } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';

/** The footer of Tool detail: what the user can do with the tool in its current state. */
export function ToolActions({ tool }: { tool: Tool }) {
  const { user } = useSession();
  const params = { toolId: tool.id };
  if (tool.status === 'retired') return null;
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          label="Report problem"
          variant="neutral"
          onPress={() => router.push({ pathname: '/report-problem', params })}
        />
        {tool.status === 'available' && (
          <Button
            label="Check out"
            icon="arrow-up-circle"
            onPress={() => router.push({ pathname: '/check-out', params })}
          />
        )}
        {tool.holder_id === user.id && (
          <Button
            label="Check in"
            icon="arrow-down-circle"
            onPress={() => router.push({ pathname: '/check-in', params })}
          />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}
