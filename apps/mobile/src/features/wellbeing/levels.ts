import type { WellbeingLevel } from '@glomera/shared';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Siren from 'lucide-react-native/icons/siren';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/theme/tones';

export const LEVELS: Record<WellbeingLevel, { icon: Glyph; tone: Tone }> = {
  excellent: { icon: FaceGrinning, tone: 'steady' },
  good: { icon: FaceSmiling, tone: 'steady' },
  normal: { icon: FaceNeutral, tone: 'neutral' },
  bad: { icon: FaceFrowning, tone: 'watch' },
  critical: { icon: Siren, tone: 'urgent' },
};
