import addresses from './addresses.json';
import auth from './auth.json';
import charts from './charts.json';
import common from './common.json';
import errors from './errors.json';
import forms from './forms.json';
import homeForm from './homeForm.json';
import homes from './homes.json';
import legal from './legal.json';
import offline from './offline.json';
import profile from './profile.json';
import shell from './shell.json';
import value from './value.json';

export const english = {
  addresses,
  auth,
  charts,
  common,
  errors,
  forms,
  homeForm,
  homes,
  legal,
  offline,
  profile,
  shell,
  value,
};
