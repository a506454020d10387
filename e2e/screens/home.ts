import { defineScreens } from '../screenshots/defineScreens';

defineScreens('home', [
  { name: 'home' },
  { name: 'type-filter', prepare: (page) => page.getByRole('button', { name: 'Type', exact: true }).click() },
  { name: 'settings', route: 'settings/notifications', states: ['loading', 'error'] },
]);
