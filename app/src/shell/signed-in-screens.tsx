import { CALENDAR_RETURN_PATH } from '@dental-shifts/domain/calendar/api';
import { DeleteAccountScreen } from '../features/accounts/delete-account-screen';
import { MobileNumberScreen } from '../features/accounts/mobile-number-screen';
import { RestrictedScreen } from '../features/accounts/restricted-screen';
import { ReliabilityScreen } from '../features/bookings/reliability-screen';
import { BrowseScreen } from '../features/browse/browse-screen';
import { ProviderScreen } from '../features/browse/provider-screen';
import { SuggestionsScreen } from '../features/browse/suggestions-screen';
import { CalendarReturnScreen } from '../features/calendar/calendar-return-screen';
import { OnboardingCallScreen } from '../features/calls/onboarding-call-screen';
import { DelegatesScreen } from '../features/delegates/delegates-screen';
import { CredentialsScreen } from '../features/licenses/credentials-screen';
import { LicenseScreen } from '../features/licenses/license-screen';
import { MarketplaceScreen } from '../features/marketplace/marketplace-screen';
import { SeriesDatesScreen } from '../features/marketplace/series-dates-screen';
import { ShiftDetailScreen } from '../features/marketplace/shift-detail-screen';
import { ConversationScreen } from '../features/messaging/conversation-screen';
import { MessagesScreen } from '../features/messaging/messages-screen';
import { BlockedScreen } from '../features/moderation/blocked-screen';
import { NotificationsScreen } from '../features/notifications/notifications-screen';
import { BranchScreen } from '../features/offices/branch-screen';
import { SettingsScreen } from '../features/offices/settings-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { PingsScreen } from '../features/pings/pings-screen';
import { AddressScreen } from '../features/providers/address-screen';
import { AvailabilityScreen } from '../features/providers/availability-screen';
import { ExperienceScreen } from '../features/providers/experience-screen';
import { ProfileScreen } from '../features/providers/profile-screen';
import { ScheduleScreen } from '../features/schedule/schedule-screen';
import { DashboardScreen } from '../features/shifts/dashboard-screen';
import { EditShiftScreen } from '../features/shifts/edit-shift-screen';
import { OfficeShiftScreen } from '../features/shifts/office-shift-screen';
import { PostShiftScreen } from '../features/shifts/post-shift-screen';
import { SeriesScreen } from '../features/shifts/series-screen';
import { PUBLIC_SCREENS } from './public-screens';
import type { ScreenTable, Tab } from './screen-table';
import { TabNavigator } from './tab-navigator';

const ACCOUNT_SCREENS: ScreenTable = { ...PUBLIC_SCREENS, DeleteAccount: ['delete-account', DeleteAccountScreen] };

export const RESTRICTED_SCREENS: ScreenTable = { Restricted: ['account', RestrictedScreen], ...ACCOUNT_SCREENS };

const CALL_SCREENS: ScreenTable = { OnboardingCall: ['onboarding-call', OnboardingCallScreen] };

export const ONBOARDING_SCREENS: ScreenTable = {
  Onboarding: ['get-started', OnboardingScreen],
  ...CALL_SCREENS,
  ...ACCOUNT_SCREENS,
};

const PARTY_SCREENS: ScreenTable = {
  Notifications: ['notifications', NotificationsScreen],
  Conversation: ['messages/:conversationId', ConversationScreen],
  MobileNumber: ['mobile-number', MobileNumberScreen],
  Blocked: ['blocked', BlockedScreen],
  ...CALL_SCREENS,
  ...ACCOUNT_SCREENS,
};

const ACCOUNT_PATHS = ['support', 'onboarding-call', 'mobile-number', 'blocked', 'delete-account'];

const MESSAGES_TAB: Tab = {
  name: 'Messages',
  label: 'Messages',
  icon: 'message',
  path: 'messages',
  component: MessagesScreen,
};

export const PROVIDER_TABS: Tab[] = [
  { name: 'Marketplace', label: 'Marketplace', icon: 'search', path: 'marketplace', component: MarketplaceScreen },
  { name: 'Schedule', label: 'My Schedule', icon: 'calendar', path: 'schedule', component: ScheduleScreen },
  MESSAGES_TAB,
  {
    name: 'Profile',
    label: 'Profile',
    icon: 'person',
    path: 'profile',
    childPaths: ACCOUNT_PATHS,
    component: ProfileScreen,
  },
];

export const PROVIDER_SCREENS: ScreenTable = {
  Tabs: ['', () => <TabNavigator tabs={PROVIDER_TABS} />],
  Shift: ['shifts/:shiftId', ShiftDetailScreen],
  Series: ['series/:seriesId', SeriesDatesScreen],
  Credentials: ['profile/licenses', CredentialsScreen],
  License: ['profile/licenses/submit', LicenseScreen],
  Address: ['profile/address', AddressScreen],
  Availability: ['profile/availability', AvailabilityScreen],
  Experience: ['profile/experience', ExperienceScreen],
  Reliability: ['profile/reliability', ReliabilityScreen],
  CalendarReturn: [CALENDAR_RETURN_PATH, CalendarReturnScreen],
  ...PARTY_SCREENS,
};

export const OFFICE_TABS: Tab[] = [
  { name: 'Dashboard', label: 'Dashboard', icon: 'dashboard', path: 'dashboard', component: DashboardScreen },
  { name: 'Browse', label: 'Browse', icon: 'people', path: 'browse', component: BrowseScreen },
  { name: 'Pings', label: 'Pings', icon: 'send', path: 'pings', component: PingsScreen },
  MESSAGES_TAB,
  {
    name: 'Settings',
    label: 'Settings',
    icon: 'settings',
    path: 'settings',
    childPaths: ACCOUNT_PATHS,
    component: SettingsScreen,
  },
];

export const DELEGATE_SCREENS: ScreenTable = {
  Tabs: ['', () => <TabNavigator tabs={OFFICE_TABS} />],
  PostShift: ['post', PostShiftScreen],
  Shift: ['shifts/:shiftId', OfficeShiftScreen],
  EditShift: ['shifts/:shiftId/edit', EditShiftScreen],
  Suggestions: ['shifts/:shiftId/suggestions', SuggestionsScreen],
  Series: ['series/:seriesId', SeriesScreen],
  Provider: ['browse/:branchId/:providerId', ProviderScreen],
  ...PARTY_SCREENS,
};

export const OWNER_SCREENS: ScreenTable = {
  ...DELEGATE_SCREENS,
  Branch: ['settings/branch/:branchId?', BranchScreen],
  Delegates: ['settings/delegates', DelegatesScreen],
};
