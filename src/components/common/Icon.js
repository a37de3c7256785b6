import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Cat from 'lucide-react-native/icons/cat';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Luggage from 'lucide-react-native/icons/luggage';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Sheet from 'lucide-react-native/icons/sheet';
import Shield from 'lucide-react-native/icons/shield';
import Shovel from 'lucide-react-native/icons/shovel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {colors} from '../../styles/theme';
import TrayIcon from './TrayIcon';

const ICONS = {
  add: Plus,
  alarm: AlarmClock,
  appetite: Utensils,
  archive: Archive,
  away: Luggage,
  back: ChevronLeft,
  behaviour: Heart,
  bell: Bell,
  bellOff: BellOff,
  calendar: CalendarDays,
  camera: Camera,
  cat: Cat,
  check: Check,
  clock: Clock,
  close: X,
  delete: Trash2,
  download: Download,
  expand: ChevronDown,
  forward: ChevronRight,
  fullChange: RefreshCw,
  history: History,
  home: House,
  image: Image,
  info: Info,
  note: NotebookPen,
  paw: PawPrint,
  quiet: Moon,
  remove: Minus,
  scoop: Shovel,
  settings: Settings,
  shield: Shield,
  sparkles: Sparkles,
  summary: ClipboardList,
  table: Sheet,
  tray: TrayIcon,
  upload: Upload,
  vet: Stethoscope,
  weight: Weight,
};

export default function Icon({name, color = 'accent', size = 20}) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
