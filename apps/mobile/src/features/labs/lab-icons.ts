import type { LabType } from '@glomera/shared';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import type { Glyph } from '../../ui/icon';

export const LAB_ICONS: Record<LabType, Glyph> = {
  tacrolimus: TestTube,
  cbc: Droplet,
  urinalysis: FlaskConical,
  ultrasound: ScanLine,
  other: ClipboardList,
};
