import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { RadioRow } from '@/components/forms/radio-row';
import { PickerSheet } from '@/components/nav/picker-sheet';
import { NoMatches } from '@/components/status/no-matches';
import { ErrorBanner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { useUpdateOrganisation } from '@/hooks/use-auth';
import { useSession } from '@/hooks/use-session';
import { getDeviceTimeZone } from '@/lib/dates';
import { findTimeZone, searchTimeZones, type TimeZoneOption } from '@/lib/time-zones';

interface TimeZoneRowProps {
  zone: TimeZoneOption;
  isSelected: boolean;
  isSaving: boolean;
  onSelect: () => void;
}

function TimeZoneRow({ zone, ...rowProps }: TimeZoneRowProps) {
  const tone = rowProps.isSelected ? 'blue' : 'grey';
  return (
    <RadioRow
      {...rowProps}
      leading={
        <Tile tone={tone}>
          <Text variant="captionStrong" color={tone} allowFontScaling={false}>
            {zone.countryCode}
          </Text>
        </Tile>
      }
      title={zone.city}
      subtitle={zone.description}
    />
  );
}

/** Saves the chosen zone as the organisation's, and stays open if the save fails. */
export function TimeZonePicker({ onClose }: { onClose: () => void }) {
  const { organisation } = useSession();
  const { mutate: updateOrganisation, isPending, variables, error } = useUpdateOrganisation();
  const [query, setQuery] = useState('');
  const selectedId = findTimeZone(organisation.time_zone)?.name;

  function closePicker() {
    onClose();
    showToast({ kind: 'success', title: 'Time zone saved' });
  }

  function saveTimeZone(zone: TimeZoneOption) {
    if (!isPending) updateOrganisation({ time_zone: zone.id }, { onSuccess: closePicker });
  }

  return (
    <PickerSheet
      title="Time zone"
      subtitle="For the morning email digest"
      searchLabel="Search by city or country"
      query={query}
      onQueryChange={setQuery}
      items={searchTimeZones(query, [organisation.time_zone, getDeviceTimeZone()])}
      renderRow={(zone) => (
        <TimeZoneRow
          zone={zone}
          isSelected={zone.id === selectedId}
          isSaving={isPending && variables.time_zone === zone.id}
          onSelect={() => saveTimeZone(zone)}
        />
      )}
      emptyState={
        <NoMatches subject="time zones" message="Try your country, or the nearest big city." />
      }
      footer={error && <ErrorBanner message={getErrorMessage(error)} />}
      onClose={onClose}
    />
  );
}
