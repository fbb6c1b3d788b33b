import account from './account.json';
import availability from './availability.json';
import builder from './builder.json';
import clock from './clock.json';
import common from './common.json';
import daysOff from './daysOff.json';
import finance from './finance.json';
import mySchedule from './mySchedule.json';
import notifications from './notifications.json';
import payroll from './payroll.json';
import reports from './reports.json';
import shiftTransfers from './shiftTransfers.json';
import timeReview from './timeReview.json';

export const pt = {
  account,
  availability,
  builder,
  clock,
  common,
  daysOff,
  finance,
  mySchedule,
  notifications,
  payroll,
  reports,
  shiftTransfers,
  timeReview,
};
