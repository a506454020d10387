import { StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import { navigationRef } from './navigationRef';
import { adminItemRoutes } from './params/admin';
import { approvalsItemRoutes } from './params/approvals';
import { boardsItemRoutes } from './params/boards';
import { calendarItemRoutes } from './params/calendar';
import { chatItemRoutes } from './params/chat';
import { documentsItemRoutes } from './params/documents';
import { mailItemRoutes } from './params/mail';
import { organizationItemRoutes } from './params/organization';
import { projectsItemRoutes } from './params/projects';
import { reportsItemRoutes } from './params/reports';
import type { ItemReference, ItemRoutes } from './types';

const ITEM_ROUTES: ItemRoutes = {
  ...adminItemRoutes,
  ...approvalsItemRoutes,
  ...boardsItemRoutes,
  ...calendarItemRoutes,
  ...chatItemRoutes,
  ...documentsItemRoutes,
  ...mailItemRoutes,
  ...organizationItemRoutes,
  ...projectsItemRoutes,
  ...reportsItemRoutes,
};

const embeddedItemIds: string[] = [];
let deferredItem: ItemReference | undefined;

/**
 * Opens the screen of `item` above the current one, so that a form in progress stays as it is. Before navigation is
 * ready, as in a launch from a notification, the item is kept for `openDeferredItem`.
 */
export function openItem(item: ItemReference): void {
  if (!navigationRef.isReady()) {
    deferredItem = item;
    return;
  }
  // A newer server can send a `sourceType` that this version has no screen for.
  const target = ITEM_ROUTES[item.sourceType]?.(item);
  if (!target) return;
  const currentRoute = navigationRef.getRootState()?.routes.at(-1);
  const isAlreadyOpen = currentRoute?.name === target.name && shallow<unknown>(currentRoute.params, target.params);
  if (!isAlreadyOpen) navigationRef.dispatch(StackActions.push(target.name, target.params));
}

export function openMemberCard(memberId: string): void {
  openItem({ sourceType: 'member', sourceId: memberId });
}

export function openDeferredItem(): void {
  const item = deferredItem;
  deferredItem = undefined;
  if (item) openItem(item);
}

/** Counts an item that another item's screen shows, such as a project's room, as in view until the result is called. */
export function trackEmbeddedItem(sourceId: string): () => void {
  embeddedItemIds.push(sourceId);
  return () => void embeddedItemIds.splice(embeddedItemIds.indexOf(sourceId), 1);
}

/** Whether the screen in view shows `item`. A message counts as shown while its room is open. */
export function isItemInView(item: ItemReference): boolean {
  if (item.sourceType === 'message' && item.parentId)
    return isItemInView({ sourceType: 'room', sourceId: item.parentId });
  if (embeddedItemIds.includes(item.sourceId)) return true;
  const target = ITEM_ROUTES[item.sourceType]?.(item);
  const route = navigationRef.isReady() ? navigationRef.getRootState()?.routes.at(-1) : undefined;
  if (!target || route?.name !== target.name) return false;
  // The route may have further params, such as the message that its room was opened at.
  return shallow({ ...route.params }, { ...route.params, ...target.params });
}
