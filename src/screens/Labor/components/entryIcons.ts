import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pill from 'lucide-react-native/icons/pill';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { IconComponent } from '../../../components/common/Icon';
import type { EntryKind } from '../../../domain/labor/types';

export const ENTRY_ICONS: Record<EntryKind, IconComponent> = {
  stage: Flag,
  heartTones: HeartPulse,
  vitals: Activity,
  exam: CircleDot,
  contractions: Timer,
  membranes: Droplets,
  medication: Pill,
  event: PencilLine,
  bloodLoss: Droplet,
  babyVitals: Baby,
  emergency: Siren,
};
