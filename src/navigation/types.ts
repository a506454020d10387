import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { TargetType } from '@/api/generated';

import type { AdminParams } from './params/admin';
import type { ApprovalsParams } from './params/approvals';
import type { BoardsParams } from './params/boards';
import type { CalendarParams } from './params/calendar';
import type { CallerIdParams } from './params/callerId';
import type { ChatParams } from './params/chat';
import type { DocumentsParams } from './params/documents';
import type { HomeParams } from './params/home';
import type { MailParams } from './params/mail';
import type { MediaParams } from './params/media';
import type { MoreParams } from './params/more';
import type { OrganizationParams } from './params/organization';
import type { ProjectsParams } from './params/projects';
import type { ReportsParams } from './params/reports';
import type { SearchParams } from './params/search';
import type { UploadsParams } from './params/uploads';

export type TabName = 'Home' | 'Chat' | 'Organization' | 'Work' | 'More';

export type TabParams = Record<TabName, undefined>;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AdminParams &
  ApprovalsParams &
  BoardsParams &
  CalendarParams &
  CallerIdParams &
  ChatParams &
  DocumentsParams &
  HomeParams &
  MailParams &
  MediaParams &
  MoreParams &
  OrganizationParams &
  ProjectsParams &
  ReportsParams &
  SearchParams &
  UploadsParams;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootParams {}
  }
}

export type RouteName = keyof RootParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;

/** For `useNavigation<RootNavigation>()` where `push`, `replace` or `popTo` is needed. */
export type RootNavigation = NativeStackNavigationProp<RootParams>;

export type RouteDefinition<Name extends RouteName> = {
  component: ComponentType<ScreenProps<Name>>;
  /** The link that opens the route, such as `reports/:reportId`. Other params are read from the query string, as strings. */
  path?: string;
  /** Slides up from the bottom, for a form or the camera. */
  isModal?: boolean;
  options?: NativeStackNavigationOptions;
};

export type RouteTable<Params> = { [Name in keyof Params & RouteName]: RouteDefinition<Name> };

export type TabDefinition = { component: ComponentType; useBadgeCount?: () => number };

/** What a notification, a search result or a shared link points to. */
export type ItemReference = {
  sourceType: TargetType;
  sourceId: string;
  parentId?: string | null;
  /** These select one occurrence of a repeating event: `startsAt` a timed one, `date` an all-day one. */
  startsAt?: string | null;
  date?: string | null;
};

export type RouteTarget = { [Name in RouteName]: { name: Name; params: RootParams[Name] } }[RouteName];

export type ItemRoutes = Partial<Record<TargetType, (item: ItemReference) => RouteTarget>>;
