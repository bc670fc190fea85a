import { router } from 'expo-router';

import { IconButton } from '@/components/ui/icon-button';

export function AddToolButton() {
  return (
    <IconButton
      icon="add"
      label="Add tool"
      variant="tinted"
      onPress={() => router.navigate('/admin/tools/new')}
    />
  );
}
