import { defineScreens } from '../screenshots/defineScreens';

defineScreens('more', [
  { name: 'more', login: 'admin', route: 'more', states: [] },
  { name: 'appearance', route: 'more', prepare: (page) => page.getByRole('button', { name: 'Appearance' }).click() },
]);
