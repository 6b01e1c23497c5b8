import addresses from './addresses.json';
import alerts from './alerts.json';
import auth from './auth.json';
import bills from './bills.json';
import charts from './charts.json';
import common from './common.json';
import errors from './errors.json';
import finances from './finances.json';
import forms from './forms.json';
import homeForm from './homeForm.json';
import homes from './homes.json';
import legal from './legal.json';
import lock from './lock.json';
import mortgage from './mortgage.json';
import offline from './offline.json';
import portfolio from './portfolio.json';
import profile from './profile.json';
import shell from './shell.json';
import statement from './statement.json';
import value from './value.json';

export const english = {
  addresses,
  alerts,
  auth,
  bills,
  charts,
  common,
  errors,
  finances,
  forms,
  homeForm,
  homes,
  legal,
  lock,
  mortgage,
  offline,
  portfolio,
  profile,
  shell,
  statement,
  value,
};
