import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import defects from './defects.json';
import errors from './errors.json';
import home from './home.json';
import inspection from './inspection.json';
import measurement from './measurement.json';
import printing from './printing.json';
import repairs from './repairs.json';
import reports from './reports.json';
import scan from './scan.json';
import settings from './settings.json';
import summary from './summary.json';
import sync from './sync.json';

export const my = {
  auth,
  common,
  dashboard,
  defects,
  errors,
  home,
  inspection,
  measurement,
  printing,
  repairs,
  reports,
  scan,
  settings,
  summary,
  sync,
};
