import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DialogContent } from '../../ui/overlay/dialog';

/** The one warning that goes with every change to a critical medication. */
export function criticalWarning(t: TFunction): Pick<DialogContent, 'icon' | 'tone' | 'message'> {
  return { icon: TriangleAlert, tone: 'watch', message: t('meds.warning.message') };
}
