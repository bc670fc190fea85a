import { router } from 'expo-router';

export function openTool({ id }: { id: string }): void {
  router.push({ pathname: '/tools/[id]', params: { id } });
}
