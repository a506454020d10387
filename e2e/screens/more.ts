import { defineScreens } from '../screenshots/defineScreens';

defineScreens('more', [
  { name: 'more', login: 'admin', route: 'more', states: [] },
  {
    name: 'more-end',
    login: 'admin',
    route: 'more',
    prepare: (page) => page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded(),
  },
  { name: 'more-member', route: 'more', states: [] },
  { name: 'profile', route: 'profile', states: [] },
  { name: 'photo-menu', login: 'approver', route: 'profile', buttons: ['Change profile photo'] },
  { name: 'phones', route: 'profile/phones', states: [] },
  { name: 'password', route: 'profile/password', states: [] },
  { name: 'own-devices', route: 'profile/devices', states: ['offline', 'loading', 'error'] },
  { name: 'permissions', route: 'permissions', states: [] },
  { name: 'clear-cache', route: 'more', buttons: [/^Clear cache/] },
  { name: 'appearance', route: 'more', buttons: [/^Appearance/] },
]);
