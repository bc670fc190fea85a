import { useState } from 'react';

import { ExportSheet } from '@/components/exports/export-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { EventFilter } from '@/lib/pending-rows';

/** A header action that exports the events that match `filter`. */
export function ExportEventsButton({ filter }: { filter: EventFilter }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label="Export activity"
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet resource="events" filter={filter} onClose={() => setIsOpen(false)} />}
    </>
  );
}
