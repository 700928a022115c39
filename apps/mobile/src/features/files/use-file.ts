import { attachmentRoutes, MINUTE_MS, type ErrorCode, type UploadState } from '@glomera/shared';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useStore } from 'zustand';
import { isRefusal } from '../../api/http-client';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { useServerQuery } from '../../session/use-server-query';
import { FILES_TOPIC, type LocalFile } from '../../storage/files/local-files';
import { OUTBOX_TOPIC, type OutboxEntry } from '../../storage/outbox';

export interface FileStatus {
  /** Set once the bytes can be read, from this device or from the server. */
  file?: LocalFile;
  /** The upload states are those of a file on this device. `awaited` is on another one. */
  state: UploadState | 'draft' | 'remote' | 'awaited' | 'loading' | 'unknown';
  percent?: number;
  refusal?: ErrorCode | null;
  retry(): Promise<unknown>;
}

export function useFile(id: string): FileStatus {
  const { files } = useAccount();
  const held = useLocalQuery([FILES_TOPIC, OUTBOX_TOPIC], [id], () => files.held(id)).data;
  const remote = useServerQuery(
    attachmentRoutes.read,
    { params: { attachmentId: id } },
    { enabled: held === null },
  );
  const percent = useStore(files.uploads.current, (current) =>
    current?.id === id ? current.percent : undefined,
  );

  if (held) {
    const state = held.state === 'queued' && percent !== undefined ? 'uploading' : held.state;
    const retry = (): Promise<void> => files.uploads.retry([id]);
    return { file: held, state, percent, refusal: held.refusal, retry };
  }
  const retry = (): Promise<unknown> => remote.refetch();
  if (remote.data?.uploadState === 'done') return { file: remote.data, state: 'remote', retry };
  if (remote.data || isRefusal(remote.error, 'not_found')) return { state: 'awaited', retry };
  return { state: remote.error ? 'unknown' : 'loading', retry };
}

export function isPdf(file: LocalFile | undefined): boolean {
  return file?.mime === 'application/pdf';
}

/** A photo as a data URI. It lives in memory only, and not for long after it was last shown. */
export function usePhotoUri(file: LocalFile | undefined): UseQueryResult<string> {
  const { files } = useAccount();
  return useQuery({
    queryKey: ['photo', file?.id],
    queryFn:
      file && !isPdf(file)
        ? async () => `data:${file.mime};base64,${fromByteArray(await files.bytes(file))}`
        : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
}

/** The files that wait in the queue or have failed, failed ones first. */
export function useUnsentFiles(): OutboxEntry<LocalFile>[] {
  const { uploads } = useAccount().files;
  return useLocalQuery([OUTBOX_TOPIC], ['files'], () => uploads.unsent()).data ?? [];
}
