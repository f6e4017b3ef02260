import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AlertTriangle } from 'reicon-react-native/icons/AlertTriangle';
import { ArrowLeft } from 'reicon-react-native/icons/ArrowLeft';
import { ArrowRight } from 'reicon-react-native/icons/ArrowRight';
import { ArrowRotate } from 'reicon-react-native/icons/ArrowRotate';
import { ArrowUp } from 'reicon-react-native/icons/ArrowUp';
import { Bolt } from 'reicon-react-native/icons/Bolt';
import { Briefcase } from 'reicon-react-native/icons/Briefcase';
import { Camera } from 'reicon-react-native/icons/Camera';
import { CameraOff } from 'reicon-react-native/icons/CameraOff';
import { ChatRoundLine } from 'reicon-react-native/icons/ChatRoundLine';
import { Check } from 'reicon-react-native/icons/Check';
import { CheckCircle } from 'reicon-react-native/icons/CheckCircle';
import { ChevronDown } from 'reicon-react-native/icons/ChevronDown';
import { ChevronLeft } from 'reicon-react-native/icons/ChevronLeft';
import { ChevronRight } from 'reicon-react-native/icons/ChevronRight';
import { Clock } from 'reicon-react-native/icons/Clock';
import { Cloud } from 'reicon-react-native/icons/Cloud';
import { CloudCheck } from 'reicon-react-native/icons/CloudCheck';
import { CloudX } from 'reicon-react-native/icons/CloudX';
import { Copy } from 'reicon-react-native/icons/Copy';
import { Crown } from 'reicon-react-native/icons/Crown';
import { Download } from 'reicon-react-native/icons/Download';
import { Export } from 'reicon-react-native/icons/Export';
import { EyeClosed } from 'reicon-react-native/icons/EyeClosed';
import { FaceScanSquare } from 'reicon-react-native/icons/FaceScanSquare';
import { FileError } from 'reicon-react-native/icons/FileError';
import { FilePdf } from 'reicon-react-native/icons/FilePdf';
import { FileText } from 'reicon-react-native/icons/FileText';
import { FileZip } from 'reicon-react-native/icons/FileZip';
import { Fingerprint } from 'reicon-react-native/icons/Fingerprint';
import { Folder } from 'reicon-react-native/icons/Folder';
import { Gallery } from 'reicon-react-native/icons/Gallery';
import { Gear } from 'reicon-react-native/icons/Gear';
import { Globe } from 'reicon-react-native/icons/Globe';
import { Home6 } from 'reicon-react-native/icons/Home6';
import { Infinite } from 'reicon-react-native/icons/Infinite';
import { InfoCircle } from 'reicon-react-native/icons/InfoCircle';
import { Key } from 'reicon-react-native/icons/Key';
import { Layers } from 'reicon-react-native/icons/Layers';
import { Lock } from 'reicon-react-native/icons/Lock';
import { Microphone } from 'reicon-react-native/icons/Microphone';
import { MicrophoneSlash } from 'reicon-react-native/icons/MicrophoneSlash';
import { Mobile } from 'reicon-react-native/icons/Mobile';
import { Moon } from 'reicon-react-native/icons/Moon';
import { MoreH } from 'reicon-react-native/icons/MoreH';
import { Pause } from 'reicon-react-native/icons/Pause';
import { Pen } from 'reicon-react-native/icons/Pen';
import { PinTack } from 'reicon-react-native/icons/PinTack';
import { Play } from 'reicon-react-native/icons/Play';
import { Plus } from 'reicon-react-native/icons/Plus';
import { RotateRight2 } from 'reicon-react-native/icons/RotateRight2';
import { Scan2 } from 'reicon-react-native/icons/Scan2';
import { Search } from 'reicon-react-native/icons/Search';
import { ShieldCheck } from 'reicon-react-native/icons/ShieldCheck';
import { Sparkles } from 'reicon-react-native/icons/Sparkles';
import { Tag } from 'reicon-react-native/icons/Tag';
import { Trash5 } from 'reicon-react-native/icons/Trash5';
import { WifiOff } from 'reicon-react-native/icons/WifiOff';
import { X } from 'reicon-react-native/icons/X';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const ICONS = {
  add: Plus,
  ai: Sparkles,
  alert: AlertTriangle,
  appearance: Moon,
  archive: FileZip,
  arrowLeft: ArrowLeft,
  arrowRight: ArrowRight,
  ask: ChatRoundLine,
  back: ChevronLeft,
  camera: Camera,
  cameraOff: CameraOff,
  category: Folder,
  check: Check,
  checkCircle: CheckCircle,
  chevronDown: ChevronDown,
  chevronRight: ChevronRight,
  clock: Clock,
  close: X,
  cloud: Cloud,
  cloudCheck: CloudCheck,
  cloudOff: CloudX,
  copy: Copy,
  delete: Trash5,
  document: FileText,
  download: Download,
  edit: Pen,
  export: Export,
  faceId: FaceScanSquare,
  fileError: FileError,
  fingerprint: Fingerprint,
  home: Home6,
  image: Gallery,
  info: InfoCircle,
  infinite: Infinite,
  key: Key,
  language: Globe,
  lock: Lock,
  manual: Pen,
  merge: Layers,
  micOff: MicrophoneSlash,
  more: MoreH,
  noAds: EyeClosed,
  offline: WifiOff,
  pause: Pause,
  pdf: FilePdf,
  phone: Mobile,
  pin: PinTack,
  play: Play,
  premium: Crown,
  profile: Briefcase,
  refresh: ArrowRotate,
  rotateRight: RotateRight2,
  scan: Scan2,
  search: Search,
  send: ArrowUp,
  settings: Gear,
  share: Export,
  shield: ShieldCheck,
  tag: Tag,
  torch: Bolt,
  voice: Microphone,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={isFilled ? 'Filled' : 'Outline'} />
    </View>
  );
}
