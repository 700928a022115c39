import type { VitalType } from '@glomera/shared';
import Droplets from 'lucide-react-native/icons/droplets';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import type { Glyph } from '../../ui/icon';

export const VITAL_ICONS: Record<VitalType, Glyph> = {
  pressure: HeartPulse,
  temperature: Thermometer,
  weight: Weight,
  urineOutput: Droplets,
};
