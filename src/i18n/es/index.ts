import account from './account.json';
import alerts from './alerts.json';
import audit from './audit.json';
import charting from './charting.json';
import chartPdf from './chartPdf.json';
import clinical from './clinical.json';
import common from './common.json';
import dashboard from './dashboard.json';
import exceptions from './exceptions.json';
import exportSettings from './exportSettings.json';
import organisation from './organisation.json';
import patients from './patients.json';
import qa from './qa.json';
import referrals from './referrals.json';
import schedule from './schedule.json';
import stateExport from './stateExport.json';
import sync from './sync.json';
import tasks from './tasks.json';
import timesheets from './timesheets.json';

export const spanishResources = {
  account,
  alerts,
  audit,
  charting,
  chartPdf,
  clinical,
  common,
  dashboard,
  exceptions,
  exportSettings,
  organisation,
  patients,
  qa,
  referrals,
  schedule,
  stateExport,
  sync,
  tasks,
  timesheets,
};
