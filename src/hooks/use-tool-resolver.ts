import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import type { Tool } from '@/api/generated';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useToolLookup } from '@/hooks/use-tools';

interface ToolResolverOptions {
  findTool: (text: string) => Tool | undefined;
  onFound: (tool: Tool) => void;
  onNotFound: (text: string) => void;
}

/** Answers from the cache at once. Online, text that matches no tool waits for one pull first. */
export function useToolResolver({ findTool, onFound, onNotFound }: ToolResolverOptions) {
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { pullTools, requestPull } = useToolLookup();
  const pull = useMutation({ mutationFn: pullTools });

  function reportResult(text: string) {
    const tool = findTool(text);
    if (tool) onFound(tool);
    else onNotFound(text);
  }

  /** Supersedes an earlier call that is still waiting for its pull. */
  function resolveTool(text: string) {
    if (isOnline && !findTool(text)) {
      pull.mutate(undefined, { onSuccess: () => navigation.isFocused() && reportResult(text) });
      return;
    }
    pull.reset();
    reportResult(text);
    requestPull();
  }

  return { resolveTool, isPulling: pull.isPending };
}
