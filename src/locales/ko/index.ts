import admin from './admin.json';
import approvals from './approvals.json';
import auth from './auth.json';
import boards from './boards.json';
import calendar from './calendar.json';
import callerId from './callerId.json';
import chat from './chat.json';
import comments from './comments.json';
import common from './common.json';
import countries from './countries.json';
import documents from './documents.json';
import editor from './editor.json';
import home from './home.json';
import mail from './mail.json';
import media from './media.json';
import more from './more.json';
import organization from './organization.json';
import projects from './projects.json';
import reports from './reports.json';
import search from './search.json';
import sync from './sync.json';
import uploads from './uploads.json';

export const ko = {
  admin,
  approvals,
  auth,
  boards,
  calendar,
  callerId,
  chat,
  comments,
  common,
  countries,
  documents,
  editor,
  home,
  mail,
  media,
  more,
  organization,
  projects,
  reports,
  search,
  sync,
  uploads,
};
