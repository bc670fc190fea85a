import { useState } from 'react';

import { OverlaySheet } from '@/components/nav/sheet';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { IconTile } from '@/components/ui/tile';
import type { Tone } from '@/constants/theme';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  tone: Tone;
  onSelect: () => void;
}

interface MenuButtonProps {
  title: string;
  items: readonly MenuItem[];
  /** True while the selected item waits for the server. */
  isBusy?: boolean;
}

/** A header's "more" button and the sheet of actions that it opens. Hidden without `items`. */
export function MenuButton({ title, items, isBusy }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onSelect();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        isLoading={isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OverlaySheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {items.map((item) => (
              <Row
                key={item.label}
                leading={<IconTile icon={item.icon} tone={item.tone} />}
                title={item.label}
                subtitle={item.description}
                onPress={() => selectItem(item)}
              />
            ))}
          </RowGroup>
        </OverlaySheet>
      )}
    </>
  );
}
