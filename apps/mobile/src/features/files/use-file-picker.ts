import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import type { FileSource, PickedFile } from '../../platform/files-port';
import { useAccount, usePorts } from '../../session/app-context';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';

export interface FilePicking {
  pick(source: FileSource): Promise<void>;
  /** Takes files that were picked some other way. */
  take(picked: PickedFile[]): Promise<void>;
  /** While picked files are compressed and sealed. */
  busy: boolean;
}

/** Picks up to `most` files and hands on their drafts' ids. It tells of each one left out. */
export function useFilePicker(most: number, onPicked: (ids: string[]) => unknown): FilePicking {
  const { t } = useTranslation();
  const ports = usePorts();
  const { files } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function take(picked: PickedFile[]): Promise<void> {
    const ids: string[] = [];
    const reasons = new Set<string>();
    setBusy(true);
    try {
      // One at a time, since a decoded photo takes some 50 MB.
      for (const file of picked) {
        try {
          if (ids.length < most) ids.push(await files.draft(file));
          else reasons.add(t('files.noRoom', { count: most }));
        } catch (error) {
          reasons.add([file.name, errorText(t, error)].filter(Boolean).join(': '));
        }
      }
      if (ids.length > 0) await onPicked(ids);
    } finally {
      setBusy(false);
      picked.forEach((file) => file.release());
    }
    if (reasons.size === 0) return;
    await confirm({
      title: t('files.leftOut', { count: picked.length - ids.length }),
      message: [...reasons].join('\n'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  async function pick(source: FileSource): Promise<void> {
    const picked = await ports.files.picker.pick(source, most);
    if (picked !== 'denied') return take(picked);
    const denied = source === 'camera' ? 'camera' : 'gallery';
    const wantsSettings = await confirm({
      icon: CameraOff,
      title: t(`files.denied.${denied}.title`),
      message: t(`files.denied.${denied}.message`),
      confirmLabel: t('common.openSettings'),
    });
    if (wantsSettings) await ports.device.openSettings();
  }

  return { pick: (source) => pick(source).catch(toast.error), take, busy };
}
