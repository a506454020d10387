import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { listEvents } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';
import { waitUntilLoaded } from '../support/reads';

const LONG_TITLE = 'Delivery windows with the northern key accounts';

function routeToEvent(title: string, suffix = ''): (client: Client) => Promise<string> {
  return async (client) => {
    const query = { start: addDays(Date.now(), -7).toISOString(), end: addDays(Date.now(), 7).toISOString() };
    const { items } = (await listEvents({ client, query })).data;
    return `events/${items.find((event) => event.title === title)?.id}${suffix}`;
  };
}

function selectView(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('tab', { name }).click();
}

function selectLayer(name: RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await pressButton(page, /^Layer,/);
    await page.getByRole('radio', { name }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  };
}

defineScreens('calendar', [
  { name: 'month', route: 'calendar' },
  {
    name: 'unsaved-month',
    route: 'calendar',
    async prepare(page, app) {
      await waitUntilLoaded(page);
      await app.goOffline();
      await app.navigate('calendar?date=2020-08-12');
    },
  },
  { name: 'layers', route: 'calendar', buttons: ['Layers'] },
  { name: 'sharing-picker', route: 'calendar', buttons: ['Layers', /^Share my personal/] },
  { name: 'go-to-date', route: 'calendar', buttons: [/Go to date$/] },
  { name: 'week', route: 'calendar', prepare: selectView('Week'), states: ['offline', 'loading', 'error', 'empty'] },
  {
    name: 'day',
    route: 'calendar',
    async prepare(page) {
      await selectView('Week')(page);
      await page.getByRole('button', { name: /^Tuesday/ }).click();
    },
  },
  { name: 'agenda', route: 'calendar', prepare: selectView('Agenda'), states: ['loading', 'error', 'empty'] },
  { name: 'invitation', route: routeToEvent('Safety walk'), submit: 'Accept' },
  {
    name: 'scope-sheet',
    login: 'admin',
    route: routeToEvent('Team sync'),
    buttons: ['Edit event'],
  },
  { name: 'long-names', route: routeToEvent(LONG_TITLE), states: [] },
  { name: 'share-to-colleague', route: routeToEvent('Safety walk'), buttons: ['Share to chat', 'Another colleague'] },
  { name: 'share-to-chat', route: routeToEvent('Safety walk'), buttons: ['Share to chat'] },
  { name: 'event-end', route: routeToEvent(LONG_TITLE), scrollsToEnd: true, states: [] },
  { name: 'new-event-end', route: 'events/new', scrollsToEnd: true, states: [] },
  { name: 'new-event', route: 'events/new', states: [] },
  {
    name: 'layer-picker',
    route: 'events/new',
    buttons: [/^Layer,/],
  },
  {
    name: 'edit-series',
    login: 'admin',
    route: routeToEvent('Team sync', '/edit'),
    states: ['offline', 'loading', 'error', 'missing'],
  },
  { name: 'invalid-event', route: 'events/new', buttons: ['Create'] },
  {
    name: 'filled-event',
    route: 'events/new',
    prepare: (page) => page.getByRole('textbox', { name: 'Title' }).fill('Dock inspection'),
    submit: 'Create',
  },
  { name: 'settings', login: 'admin', route: 'calendar/settings' },
  { name: 'date-picker', login: 'admin', route: 'calendar/settings/holiday', buttons: [/^Date/] },
  { name: 'holiday-form', login: 'admin', route: 'calendar/settings/holiday', states: [] },
  {
    name: 'filled-holiday',
    login: 'admin',
    route: 'calendar/settings',
    async prepare(page) {
      await pressButton(page, /^Founding Day/);
      await page.getByRole('textbox', { name: 'Name' }).fill('Company anniversary');
    },
    submit: 'Save',
  },
  { name: 'repeat-picker', route: 'events/new', buttons: [/^Repeat,/] },
  { name: 'reminder-picker', route: 'events/new', buttons: [/^Reminder,/] },
  { name: 'first-day-picker', route: 'calendar/settings', buttons: [/^Week starts on/] },
  {
    name: 'delete-series',
    login: 'admin',
    route: routeToEvent('Team sync'),
    buttons: ['Delete event', 'All events in the series'],
  },
  { name: 'delete-scope', login: 'admin', route: routeToEvent('Team sync'), buttons: ['Delete event'] },
  { name: 'delete-event', route: routeToEvent('Lunch with Ana'), buttons: ['Delete event'] },
  { name: 'project-picker', route: 'events/new', prepare: selectLayer(/^Project/), buttons: [/^Project/] },
  {
    name: 'department-picker',
    login: 'admin',
    route: 'events/new',
    prepare: selectLayer(/^Department/),
    buttons: [/^Department/],
  },
  { name: 'attendee-picker', route: routeToEvent(LONG_TITLE, '/edit'), buttons: [/^Attendees,/] },
  { name: 'start-date-picker', route: 'events/new', buttons: [/^Start date/] },
  { name: 'start-time-picker', route: 'events/new', buttons: [/^Start time/] },
]);
