import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Marketplace: undefined;
  Schedule: undefined;
  Profile: undefined;
  Dashboard: { shiftId?: string } | undefined;
  Browse: undefined;
  Pings: undefined;
  Settings: undefined;
  Messages: { conversationId?: string } | undefined;
};

/** Every screen and its parameters. They appear in the URL, so they hold ids and nothing personal. */
export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: { side: 'office' | 'professional' };
  ResetPassword: undefined;
  Invite: { inviteToken: string };
  Onboarding: undefined;
  Restricted: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  Shift: { shiftId: string };
  Series: { seriesId: string };
  PostShift: { copyOf?: string } | undefined;
  EditShift: { shiftId: string };
  Suggestions: { shiftId: string };
  Provider: { providerId: string; branchId: string };
  Conversation: { conversationId: string };
  Branch: { branchId?: string } | undefined;
  Delegates: undefined;
  Credentials: undefined;
  License: { state?: string; change?: 'identity' } | undefined;
  Address: undefined;
  Availability: undefined;
  Experience: undefined;
  Reliability: undefined;
  CalendarReturn: { state?: string; code?: string } | undefined;
  Support: undefined;
  NewTicket: undefined;
  Ticket: { ticketId: string };
  OnboardingCall: undefined;
  MobileNumber: undefined;
  Blocked: undefined;
  DeleteAccount: undefined;
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: { params: StackParams[Name] };
}

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
