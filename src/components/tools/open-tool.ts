import { router } from 'expo-router';

export function openTool({ id }: { id: string }): void {
  router.navigate({ pathname: '/tools/[id]', params: { id } });
}
