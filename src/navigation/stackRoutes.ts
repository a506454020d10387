import { adminRoutes } from './routes/admin';
import { approvalsRoutes } from './routes/approvals';
import { boardsRoutes } from './routes/boards';
import { calendarRoutes } from './routes/calendar';
import { callerIdRoutes } from './routes/callerId';
import { chatRoutes } from './routes/chat';
import { documentsRoutes } from './routes/documents';
import { homeRoutes } from './routes/home';
import { mailRoutes } from './routes/mail';
import { mediaRoutes } from './routes/media';
import { moreRoutes } from './routes/more';
import { organizationRoutes } from './routes/organization';
import { projectsRoutes } from './routes/projects';
import { reportsRoutes } from './routes/reports';
import { searchRoutes } from './routes/search';
import { uploadsRoutes } from './routes/uploads';
import type { RootParams, RouteTable } from './types';

export const STACK_ROUTES: RouteTable<Omit<RootParams, 'Tabs'>> = {
  ...adminRoutes,
  ...approvalsRoutes,
  ...boardsRoutes,
  ...calendarRoutes,
  ...callerIdRoutes,
  ...chatRoutes,
  ...documentsRoutes,
  ...homeRoutes,
  ...mailRoutes,
  ...mediaRoutes,
  ...moreRoutes,
  ...organizationRoutes,
  ...projectsRoutes,
  ...reportsRoutes,
  ...searchRoutes,
  ...uploadsRoutes,
};
