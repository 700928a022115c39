import { Image } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';
import { Button } from '../../ui/button';
import { cx } from '../../ui/cx';
import { Icon, type Glyph } from '../../ui/icon';
import { useToast } from '../../ui/overlay/toast';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { FileStateLabel } from './file-state-label';
import { FileViewer } from './file-viewer';
import { isPdf, useFile, usePhotoUri } from './use-file';
import { useOpenPdf } from './use-open-pdf';

interface Props {
  id: string;
  size?: DimensionValue;
  /** The files that the viewer pages through, this one included. */
  among?: readonly string[];
  /** Outside a grid, a PDF is only as tall as its name needs. */
  snug?: boolean;
}

/** A file with its state. A tap opens the viewer or the PDF. */
export function FileThumbnail({ id, size = 180, among = [id], snug }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { brand } = useColors();
  const status = useFile(id);
  const { file, state, refusal } = status;
  const photo = usePhotoUri(file);
  const pdf = useOpenPdf();
  const [isViewing, setViewing] = useState(false);
  const isUnloaded = state === 'unknown' || photo.isError;

  function open(): unknown {
    if (!file) return status.retry();
    if (photo.isError) return photo.refetch();
    return isPdf(file) ? pdf.mutate(file) : setViewing(true);
  }

  function face(): ReactNode {
    if (photo.data) {
      const source = { uri: photo.data };
      return (
        <Image
          source={source}
          recyclingKey={id}
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (isUnloaded) return <Placeholder icon={RotateCw} text={t('files.state.unknown')} />;
    if (state === 'awaited')
      return <Placeholder icon={CloudUpload} text={t('files.state.awaited')} />;
    if (isPdf(file) && !pdf.isPending)
      return <Placeholder icon={FileText} text={file?.name ?? 'PDF'} />;
    return <ActivityIndicator aria-hidden color={brand} />;
  }

  const number = among.indexOf(id) + 1;
  const name = file?.name ?? t(file && !isPdf(file) ? 'files.photo' : 'files.file', { number });
  const spokenState = isUnloaded ? 'unknown' : state;
  const isAtRest = spokenState === 'draft' || spokenState === 'remote';

  return (
    <View className="gap-1.5" style={{ width: size }}>
      <Press
        aria-label={isAtRest ? name : `${name}, ${t(`files.state.${spokenState}`)}`}
        disabled={pdf.isPending}
        onPress={open}
        className={cx(
          'w-full overflow-hidden rounded-control border border-divider bg-page',
          snug && isPdf(file) ? 'min-h-24' : 'aspect-[5/4]',
        )}
      >
        <View className="grow items-center justify-center">{face()}</View>
        <FileStateLabel {...status} />
      </Press>
      {refusal && (
        <>
          <Text variant="caption">
            {t(refusal === 'unavailable' ? 'files.brokeOff' : `errors.${refusal}`)}
          </Text>
          <Button
            variant="secondary"
            label={t('common.retry')}
            aria-label={`${t('common.retry')}: ${name}`}
            onPress={() => status.retry().catch(toast.error)}
          />
        </>
      )}
      {isViewing && (
        <FileViewer
          ids={among}
          first={id}
          onOpenPdf={pdf.mutate}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}

function Placeholder({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <View className="max-w-full items-center gap-1 px-2">
      <Icon icon={icon} size={24} color="brand" />
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="max-w-full text-center"
      >
        {text}
      </Text>
    </View>
  );
}
