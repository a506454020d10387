import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Network from 'lucide-react-native/icons/network';

import type { IconComponent } from '@/components/Icon';

import { chatTab } from './routes/chat';
import { homeTab } from './routes/home';
import { moreTab } from './routes/more';
import { organizationTab } from './routes/organization';
import { workTab } from './routes/projects';
import type { TabDefinition, TabName } from './types';

export type Tab = TabDefinition & { name: TabName; icon: IconComponent };

export const TABS: Tab[] = [
  { name: 'Home', icon: House, ...homeTab },
  { name: 'Chat', icon: MessageCircle, ...chatTab },
  { name: 'Organization', icon: Network, ...organizationTab },
  { name: 'Work', icon: Briefcase, ...workTab },
  { name: 'More', icon: Menu, ...moreTab },
];
