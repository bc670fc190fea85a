import type { Api } from '@/api/api';
import { downloadApiFile, type FileRequest } from '@/api/downloads';
import { useSessionSelector } from '@/context/data-provider';
import { useServices } from '@/context/services';
import type { LocalFile } from '@/device/local-file';
import { useSyncEngine } from '@/hooks/use-sync-engine';

/** The API, authenticated as the signed-in user. */
export function useApi(): Api {
  return useSyncEngine().api;
}

export function useDownloadFile(): (request: FileRequest) => Promise<LocalFile> {
  const services = useServices();
  const token = useSessionSelector((session) => session.token);
  return (request) => downloadApiFile(services, token, request);
}
