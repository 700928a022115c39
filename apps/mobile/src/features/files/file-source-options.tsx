import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetOption } from '../../ui/overlay/sheet';
import type { FilePicking } from './use-file-picker';

const SOURCES = [
  ['camera', Camera],
  ['gallery', Images],
  ['pdf', FileText],
] as const;

/** The rows of a `Sheet` that pick files. */
export function FileSourceOptions({ picker }: { picker: FilePicking }): ReactNode {
  const { t } = useTranslation();
  return SOURCES.map(([source, icon]) => (
    <SheetOption
      key={source}
      icon={icon}
      title={t(`files.source.${source}.title`)}
      detail={t(`files.source.${source}.detail`)}
      onPress={() => picker.pick(source)}
    />
  ));
}
