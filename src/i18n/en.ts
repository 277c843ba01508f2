import announcements from './en/announcements.json';
import auth from './en/auth.json';
import center from './en/center.json';
import common from './en/common.json';
import desk from './en/desk.json';
import imports from './en/imports.json';
import kids from './en/kids.json';
import messaging from './en/messaging.json';
import notifications from './en/notifications.json';
import reports from './en/reports.json';
import roster from './en/roster.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import staff from './en/staff.json';
import subscription from './en/subscription.json';
import team from './en/team.json';

export const en = {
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
