import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useUser } from '../../session/app-context';
import { IconButton } from '../../ui/icon-button';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { useColors } from '../../ui/theme/theme';
import { FileSourceOptions } from '../files/file-source-options';
import { useFilePicker } from '../files/use-file-picker';
import { SendFilesSheet } from './send-files-sheet';
import { ShareTrendsSheet } from './trends/share-trends-sheet';
import { useThreadPath } from './use-thread-path';

const MOST_FILES_AT_ONCE = 10;

/** Everything that can be sent besides text. */
export function AttachButton({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { brand } = useColors();
  const path = useThreadPath(threadId);
  const [sheet, setSheet] = useState<'options' | 'trends' | null>(null);
  const [fileIds, setFileIds] = useState<string[]>([]);
  const picker = useFilePicker(MOST_FILES_AT_ONCE, setFileIds);
  const close = (): void => setSheet(null);

  return (
    <>
      {picker.busy ? (
        <View className="h-12 w-12 items-center justify-center">
          <ActivityIndicator aria-label={t('chat.composer.preparing')} color={brand} />
        </View>
      ) : (
        <IconButton
          variant="outline"
          icon={Plus}
          label={t('chat.composer.attach')}
          onPress={() => setSheet('options')}
        />
      )}
      <Sheet visible={sheet === 'options'} title={t('chat.composer.attach')} onClose={close}>
        {role === 'patient' ? (
          <SheetOption
            icon={ChartLine}
            title={t('chat.trends.share')}
            detail={t('chat.trends.shareDetail')}
            onPress={() => setSheet('trends')}
          />
        ) : (
          <SheetOption
            icon={ClipboardPlus}
            title={t('instructions.new')}
            detail={t('instructions.newDetail')}
            onPress={() => router.push(`${path}/new-instruction`)}
          />
        )}
        <FileSourceOptions picker={picker} />
      </Sheet>
      {sheet === 'trends' && <ShareTrendsSheet threadId={threadId} onClose={close} />}
      {fileIds.length > 0 && (
        <SendFilesSheet threadId={threadId} ids={fileIds} onChange={setFileIds} />
      )}
    </>
  );
}
