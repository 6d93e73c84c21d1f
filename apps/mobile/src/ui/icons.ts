// Tabler Icons (MIT), imported one by one so that only these are bundled.

import AlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import ArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import ArrowsSort from '@tabler/icons-react-native/IconArrowsSort';
import Barcode from '@tabler/icons-react-native/IconBarcode';
import Bell from '@tabler/icons-react-native/IconBell';
import BuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import Cash from '@tabler/icons-react-native/IconCash';
import Check from '@tabler/icons-react-native/IconCheck';
import ChevronDown from '@tabler/icons-react-native/IconChevronDown';
import ChevronRight from '@tabler/icons-react-native/IconChevronRight';
import Circle from '@tabler/icons-react-native/IconCircle';
import CircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import CircleDotFilled from '@tabler/icons-react-native/IconCircleDotFilled';
import ClipboardText from '@tabler/icons-react-native/IconClipboardText';
import Clock from '@tabler/icons-react-native/IconClock';
import CreditCard from '@tabler/icons-react-native/IconCreditCard';
import CurrentLocation from '@tabler/icons-react-native/IconCurrentLocation';
import Directions from '@tabler/icons-react-native/IconDirections';
import Download from '@tabler/icons-react-native/IconDownload';
import Eye from '@tabler/icons-react-native/IconEye';
import EyeOff from '@tabler/icons-react-native/IconEyeOff';
import FileInvoice from '@tabler/icons-react-native/IconFileInvoice';
import History from '@tabler/icons-react-native/IconHistory';
import Home from '@tabler/icons-react-native/IconHome';
import HomeFilled from '@tabler/icons-react-native/IconHomeFilled';
import InfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import Language from '@tabler/icons-react-native/IconLanguage';
import LayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import ListCheck from '@tabler/icons-react-native/IconListCheck';
import Lock from '@tabler/icons-react-native/IconLock';
import Logout from '@tabler/icons-react-native/IconLogout';
import Mail from '@tabler/icons-react-native/IconMail';
import MapPin from '@tabler/icons-react-native/IconMapPin';
import MapPinFilled from '@tabler/icons-react-native/IconMapPinFilled';
import Minus from '@tabler/icons-react-native/IconMinus';
import Pencil from '@tabler/icons-react-native/IconPencil';
import Phone from '@tabler/icons-react-native/IconPhone';
import PlaylistAdd from '@tabler/icons-react-native/IconPlaylistAdd';
import Plus from '@tabler/icons-react-native/IconPlus';
import Receipt from '@tabler/icons-react-native/IconReceipt';
import ReceiptFilled from '@tabler/icons-react-native/IconReceiptFilled';
import Repeat from '@tabler/icons-react-native/IconRepeat';
import Search from '@tabler/icons-react-native/IconSearch';
import Share from '@tabler/icons-react-native/IconShare';
import ShieldLock from '@tabler/icons-react-native/IconShieldLock';
import ShoppingCart from '@tabler/icons-react-native/IconShoppingCart';
import ShoppingCartFilled from '@tabler/icons-react-native/IconShoppingCartFilled';
import ShoppingCartPlus from '@tabler/icons-react-native/IconShoppingCartPlus';
import Square from '@tabler/icons-react-native/IconSquare';
import SquareCheckFilled from '@tabler/icons-react-native/IconSquareCheckFilled';
import Star from '@tabler/icons-react-native/IconStar';
import Trash from '@tabler/icons-react-native/IconTrash';
import Truck from '@tabler/icons-react-native/IconTruck';
import User from '@tabler/icons-react-native/IconUser';
import UserFilled from '@tabler/icons-react-native/IconUserFilled';
import WifiOff from '@tabler/icons-react-native/IconWifiOff';
import X from '@tabler/icons-react-native/IconX';

export const icons = {
  alert: AlertTriangle,
  'arrow-left': ArrowLeft,
  barcode: Barcode,
  bell: Bell,
  branch: BuildingStore,
  cash: Cash,
  card: CreditCard,
  cart: ShoppingCart,
  'cart-filled': ShoppingCartFilled,
  'cart-plus': ShoppingCartPlus,
  check: Check,
  'check-circle': CircleCheckFilled,
  checkbox: Square,
  'checkbox-checked': SquareCheckFilled,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  clipboard: ClipboardText,
  clock: Clock,
  close: X,
  directions: Directions,
  edit: Pencil,
  eye: Eye,
  'eye-off': EyeOff,
  grid: LayoutGrid,
  history: History,
  home: Home,
  'home-filled': HomeFilled,
  info: InfoCircle,
  invoice: FileInvoice,
  language: Language,
  lock: Lock,
  logout: Logout,
  mail: Mail,
  privacy: ShieldLock,
  list: ListCheck,
  'list-plus': PlaylistAdd,
  locate: CurrentLocation,
  minus: Minus,
  offline: WifiOff,
  phone: Phone,
  pin: MapPin,
  'pin-filled': MapPinFilled,
  plus: Plus,
  radio: Circle,
  'radio-checked': CircleDotFilled,
  receipt: Receipt,
  'receipt-filled': ReceiptFilled,
  repeat: Repeat,
  search: Search,
  share: Share,
  sort: ArrowsSort,
  star: Star,
  trash: Trash,
  truck: Truck,
  update: Download,
  user: User,
  'user-filled': UserFilled,
};

export type IconName = keyof typeof icons;
