import { ColleagueList, type ColleagueListProps } from '@/components/colleagues/colleague-list';
import { OverlaySheet } from '@/components/nav/sheet';

interface ColleaguePickerProps extends ColleagueListProps {
  title: string;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A `ColleagueList` in a sheet over the current route. Open while mounted. */
export function ColleaguePicker({ title, onClose, onSelect, ...listProps }: ColleaguePickerProps) {
  return (
    <OverlaySheet title={title} onClose={onClose} isFullHeight>
      <ColleagueList
        {...listProps}
        onSelect={(colleague) => {
          onSelect(colleague);
          onClose();
        }}
      />
    </OverlaySheet>
  );
}
