import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../session/app-context';
import type { LocalFile } from '../../storage/files/local-files';
import { useToast } from '../../ui/overlay/toast';

export function useOpenPdf(): UseMutationResult<void, unknown, LocalFile> {
  const { files } = useAccount();
  return useMutation({ mutationFn: (file) => files.openPdf(file), onError: useToast().error });
}
