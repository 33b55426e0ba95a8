// One import each: the package's index would bring in every icon it has.
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Bell from 'lucide-react-native/icons/bell'
import Calendar from 'lucide-react-native/icons/calendar'
import ChartLine from 'lucide-react-native/icons/chart-line'
import ChartPie from 'lucide-react-native/icons/chart-pie'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import CircleX from 'lucide-react-native/icons/circle-x'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Clock from 'lucide-react-native/icons/clock'
import Copy from 'lucide-react-native/icons/copy'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Delete from 'lucide-react-native/icons/delete'
import Download from 'lucide-react-native/icons/download'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import FileText from 'lucide-react-native/icons/file-text'
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Globe from 'lucide-react-native/icons/globe'
import House from 'lucide-react-native/icons/house'
import IdCard from 'lucide-react-native/icons/id-card'
import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'
import Landmark from 'lucide-react-native/icons/landmark'
import Layers from 'lucide-react-native/icons/layers'
import Leaf from 'lucide-react-native/icons/leaf'
import List from 'lucide-react-native/icons/list'
import Lock from 'lucide-react-native/icons/lock'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import Minus from 'lucide-react-native/icons/minus'
import Moon from 'lucide-react-native/icons/moon'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Percent from 'lucide-react-native/icons/percent'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import PlaneLanding from 'lucide-react-native/icons/plane-landing'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Repeat from 'lucide-react-native/icons/repeat'
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock'
import Scale from 'lucide-react-native/icons/scale'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import Share from 'lucide-react-native/icons/share'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Sprout from 'lucide-react-native/icons/sprout'
import Star from 'lucide-react-native/icons/star'
import Target from 'lucide-react-native/icons/target'
import Trash from 'lucide-react-native/icons/trash'
import TreePalm from 'lucide-react-native/icons/tree-palm'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Umbrella from 'lucide-react-native/icons/umbrella'
import Upload from 'lucide-react-native/icons/upload'
import User from 'lucide-react-native/icons/user'
import Users from 'lucide-react-native/icons/users'
import Wallet from 'lucide-react-native/icons/wallet'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'

export const ICONS = {
  'arrow-right': ArrowRight,
  backspace: Delete,
  bank: Landmark,
  bell: Bell,
  calendar: Calendar,
  card: CreditCard,
  check: Check,
  'check-circle': CircleCheck,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  clipboard: ClipboardList,
  clock: Clock,
  close: X,
  copy: Copy,
  deposit: ArrowDownLeft,
  document: FileText,
  download: Download,
  edit: Pencil,
  'external-link': ExternalLink,
  eye: Eye,
  'eye-off': EyeOff,
  fingerprint: FingerprintPattern,
  flask: FlaskConical,
  globe: Globe,
  help: CircleQuestionMark,
  history: RotateCcwClock,
  home: House,
  'id-card': IdCard,
  info: Info,
  key: KeyRound,
  landing: PlaneLanding,
  layers: Layers,
  leaf: Leaf,
  'line-chart': ChartLine,
  list: List,
  lock: Lock,
  mail: Mail,
  minus: Minus,
  moon: Moon,
  offline: WifiOff,
  palm: TreePalm,
  pause: Pause,
  percent: Percent,
  'pie-chart': ChartPie,
  'piggy-bank': PiggyBank,
  play: Play,
  plus: Plus,
  'qr-code': QrCode,
  refresh: RefreshCw,
  repeat: Repeat,
  scale: Scale,
  search: Search,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  'sign-out': LogOut,
  sliders: SlidersHorizontal,
  sprout: Sprout,
  star: Star,
  swap: ArrowLeftRight,
  target: Target,
  trash: Trash,
  umbrella: Umbrella,
  upload: Upload,
  user: User,
  users: Users,
  wallet: Wallet,
  warning: TriangleAlert,
  withdrawal: ArrowUpRight,
  'x-circle': CircleX,
}
