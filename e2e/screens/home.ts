import { defineScreens } from '../screenshots/defineScreens';

defineScreens('home', [
  { name: 'home' },
  { name: 'type-filter', buttons: ['Type'] },
  { name: 'settings', route: 'settings/notifications', states: ['loading', 'error'] },
]);
