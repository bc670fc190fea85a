import { router } from 'expo-router';

import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

/** Replaces a sheet's main action when the tool's state rules it out. */
export function RefusalFooter({ toolId, message }: { toolId: string; message: string }) {
  return (
    <>
      <ErrorBanner message={message} />
      <Button
        label="View tool"
        variant="tinted"
        onPress={() => router.dismissTo({ pathname: '/tools/[id]', params: { id: toolId } })}
      />
    </>
  );
}
