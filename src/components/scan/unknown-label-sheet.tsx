import { useState } from 'react';

import { OverlaySheet } from '@/components/nav/sheet';
import { BindLabelPicker } from '@/components/scan/bind-label-picker';
import { OfflineBanner } from '@/components/status/offline-banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSession } from '@/hooks/use-session';

const TITLE = 'Label not registered';

interface UnknownLabelSheetProps {
  qrValue: string;
  onTypeTag: () => void;
  onClose: () => void;
}

export function UnknownLabelSheet({ qrValue, onTypeTag, onClose }: UnknownLabelSheetProps) {
  const { isAdmin } = useSession();
  const [isBinding, setIsBinding] = useState(false);
  useAnnouncement(TITLE);

  if (isBinding) return <BindLabelPicker qrValue={qrValue} onClose={onClose} />;
  return (
    <OverlaySheet
      title={TITLE}
      subtitle={qrValue}
      leading={<IconTile icon="qr-code" tone="amber" />}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Type a tag"
            variant={isAdmin ? 'neutral' : 'primary'}
            onPress={onTypeTag}
          />
          {isAdmin && <Button label="Bind to tool" onPress={() => setIsBinding(true)} />}
        </ButtonRow>
      }
    >
      <Text color="secondary">
        {isAdmin
          ? 'Bind this label to a tool, and everyone can scan it from then on.'
          : "Type the tool's tag instead, and ask your administrator to register this label."}
      </Text>
      <OfflineBanner message="A new label may not have reached this phone yet." />
    </OverlaySheet>
  );
}
