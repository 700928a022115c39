import { WELLBEING_TONES, type WellbeingLevel } from '@glomera/shared';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Siren from 'lucide-react-native/icons/siren';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/theme/tones';

export const LEVELS: Record<WellbeingLevel, { icon: Glyph; tone: Tone }> = {
  excellent: { icon: FaceGrinning, tone: WELLBEING_TONES.excellent },
  good: { icon: FaceSmiling, tone: WELLBEING_TONES.good },
  normal: { icon: FaceNeutral, tone: WELLBEING_TONES.normal },
  bad: { icon: FaceFrowning, tone: WELLBEING_TONES.bad },
  critical: { icon: Siren, tone: WELLBEING_TONES.critical },
};
