import announcements from './es/announcements.json';
import auth from './es/auth.json';
import center from './es/center.json';
import common from './es/common.json';
import desk from './es/desk.json';
import imports from './es/imports.json';
import kids from './es/kids.json';
import messaging from './es/messaging.json';
import notifications from './es/notifications.json';
import reports from './es/reports.json';
import roster from './es/roster.json';
import schedule from './es/schedule.json';
import settings from './es/settings.json';
import staff from './es/staff.json';
import subscription from './es/subscription.json';
import team from './es/team.json';

export const es = {
  announcements,
  auth,
  center,
  common,
  desk,
  imports,
  kids,
  messaging,
  notifications,
  reports,
  roster,
  schedule,
  settings,
  staff,
  subscription,
  team,
};
