import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParams } from './types';

/** Ready only while a member is signed in. */
export const navigationRef = createNavigationContainerRef<RootParams>();
