import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { PickerSheet } from '@/components/nav/picker-sheet';
import { NoMatches } from '@/components/status/no-matches';
import { ErrorBanner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { useUpdateOrganisation } from '@/hooks/use-auth';
import { useSession } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { getDeviceTimeZone } from '@/lib/dates';
import { findTimeZone, searchTimeZones, type TimeZoneOption } from '@/lib/time-zones';

interface TimeZoneRowProps {
  zone: TimeZoneOption;
  isSelected: boolean;
  isSaving: boolean;
  onSelect: () => void;
}

function TimeZoneRow({ zone, isSelected, isSaving, onSelect }: TimeZoneRowProps) {
  const theme = useTheme();
  const tone = isSelected ? 'blue' : 'grey';
  const tick = isSelected && <Icon name="checkmark" size={22} color="blue" />;
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      leading={
        <Tile tone={tone}>
          <Text variant="captionStrong" color={tone} allowFontScaling={false}>
            {zone.countryCode}
          </Text>
        </Tile>
      }
      title={zone.city}
      subtitle={zone.description}
      trailing={isSaving ? <ActivityIndicator aria-label="Saving" color={theme.accent} /> : tick}
      onPress={onSelect}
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
