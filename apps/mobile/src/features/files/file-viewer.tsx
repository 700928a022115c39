import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocalFile } from '../../storage/files/local-files';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Loadable } from '../../ui/loadable';
import { Layer } from '../../ui/overlay/layer';
import { LiveText } from '../../ui/live-text';
import { isPdf, useFile, usePhotoUri } from './use-file';
import { ZoomablePhoto } from './zoomable-photo';

interface Props {
  ids: readonly string[];
  first: string;
  onOpenPdf: (file: LocalFile) => void;
  onClose: () => void;
}

/** Shows files over the whole window, one at a time. */
export function FileViewer({ ids, first, onOpenPdf, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [turns, turn] = useReducer((sum: number, pages: number) => sum + pages, 0);
  const id = ids.at((ids.indexOf(first) + turns) % ids.length) ?? first;
  const title = t('files.position', { number: ids.indexOf(id) + 1, total: ids.length });

  // The viewer closes first, or on iOS it would cover the system's sheet.
  function openPdf(file: LocalFile): void {
    onClose();
    onOpenPdf(file);
  }

  return (
    <Layer label={t('files.viewer')} onClose={onClose}>
      <View
        className="flex-row items-center gap-2 bg-tab-bar px-4 pb-2"
        style={{ paddingTop: top + 8 }}
      >
        <IconButton variant="header" icon={X} label={t('common.close')} onPress={onClose} />
        <LiveText
          variant="title"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          className="flex-1 pl-1"
        >
          {ids.length > 1 ? title : t('files.viewer')}
        </LiveText>
        {ids.length > 1 && (
          <>
            <IconButton
              variant="header"
              icon={ChevronLeft}
              label={t('files.previous')}
              onPress={() => turn(-1)}
            />
            <IconButton
              variant="header"
              icon={ChevronRight}
              label={t('files.next')}
              onPress={() => turn(1)}
            />
          </>
        )}
      </View>
      <View className="flex-1 justify-center bg-page" style={{ paddingBottom: bottom }}>
        <Page key={id} id={id} number={ids.indexOf(id) + 1} onOpenPdf={openPdf} onTurn={turn} />
      </View>
    </Layer>
  );
}

interface PageProps extends Pick<Props, 'onOpenPdf'> {
  id: string;
  number: number;
  onTurn: (pages: number) => void;
}

function Page(props: PageProps): ReactNode {
  const { t } = useTranslation();
  const { file, state, retry } = useFile(props.id);
  const photo = usePhotoUri(file);
  if (state === 'awaited')
    return <EmptyState icon={CloudUpload} title={t('files.state.awaited')} />;
  if (state === 'unknown') {
    const action = { label: t('common.retry'), onPress: retry };
    return <EmptyState icon={CloudOff} title={t('common.loadFailed')} action={action} />;
  }
  if (file && isPdf(file)) {
    const action = { label: t('files.openPdf'), onPress: () => props.onOpenPdf(file) };
    return <EmptyState icon={FileText} title={file.name ?? 'PDF'} action={action} />;
  }
  return (
    <Loadable query={photo} skeleton={[320]}>
      {(uri) => (
        <ZoomablePhoto
          uri={uri}
          label={t('files.photo', { number: props.number })}
          onTurn={props.onTurn}
        />
      )}
    </Loadable>
  );
}
