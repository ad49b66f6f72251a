// One import per icon, because Metro would bundle all of the package's index.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export const ICONS = {
  alert: CircleAlert,
  arrowRight: ArrowRight,
  arrowUp: ArrowUp,
  back: ChevronLeft,
  bell: Bell,
  bellOff: BellOff,
  block: Ban,
  briefcase: BriefcaseMedical,
  building: Building2,
  calendar: CalendarDays,
  calendarAdd: CalendarPlus,
  camera: Camera,
  check: Check,
  checkIn: MessageSquareHeart,
  clock: Clock,
  close: X,
  dashboard: LayoutDashboard,
  down: ChevronDown,
  eye: Eye,
  eyeOff: EyeOff,
  file: FileText,
  flag: Flag,
  forward: ChevronRight,
  gift: Gift,
  heart: Heart,
  home: House,
  image: Image,
  info: Info,
  license: IdCard,
  locate: LocateFixed,
  mail: Mail,
  message: MessageCircle,
  more: Ellipsis,
  navigate: Navigation,
  offline: WifiOff,
  people: Users,
  person: User,
  phone: Phone,
  pin: MapPin,
  plus: Plus,
  repeat: Repeat,
  search: Search,
  send: Send,
  settings: Settings,
  shield: Shield,
  signOut: LogOut,
  smartphone: Smartphone,
  star: Star,
  support: LifeBuoy,
  trash: Trash2,
  trend: TrendingUp,
  verified: BadgeCheck,
  zap: Zap,
};
