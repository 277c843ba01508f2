import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Role } from '../../redux/api/generated-api';

/** The look of each row of More, by the route that it opens. */
export const MENU_ITEMS = {
  Students: { icon: UsersRound, tone: 'primary' },
  Slots: { icon: CalendarDays, tone: 'info' },
  ScheduleRequests: { icon: ArrowRightLeft, tone: 'warning' },
  Imports: { icon: FileSpreadsheet, tone: 'accent' },
  ManageAnnouncements: { icon: Megaphone, tone: 'pink' },
  AttendanceReport: { icon: ChartColumn, tone: 'info' },
  StaffMembers: { icon: IdCard, tone: 'accent' },
  Subscription: { icon: CreditCard, tone: 'primary' },
  CenterSettings: { icon: Building, tone: 'info' },
  Settings: { icon: Settings, tone: 'teal' },
} as const;

export type MenuRoute = keyof typeof MENU_ITEMS;

export const MENU_GROUPS_BY_ROLE: Record<Role, MenuRoute[][]> = {
  admin: [
    ['Students', 'Slots', 'ScheduleRequests', 'Imports'],
    ['ManageAnnouncements', 'AttendanceReport'],
    ['StaffMembers', 'Subscription', 'CenterSettings', 'Settings'],
  ],
  desk: [['Students', 'Slots', 'ScheduleRequests'], ['Settings']],
  tutor: [['Settings']],
  guardian: [],
};
