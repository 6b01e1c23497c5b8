import account from './account.json';
import addresses from './addresses.json';
import alerts from './alerts.json';
import appraisal from './appraisal.json';
import auth from './auth.json';
import bills from './bills.json';
import billScan from './billScan.json';
import buyer from './buyer.json';
import charts from './charts.json';
import chat from './chat.json';
import coins from './coins.json';
import common from './common.json';
import documents from './documents.json';
import documentSharing from './documentSharing.json';
import errors from './errors.json';
import finances from './finances.json';
import forms from './forms.json';
import homeForm from './homeForm.json';
import homes from './homes.json';
import jobs from './jobs.json';
import legal from './legal.json';
import listing from './listing.json';
import lock from './lock.json';
import map from './map.json';
import market from './market.json';
import moderation from './moderation.json';
import mortgage from './mortgage.json';
import offline from './offline.json';
import passport from './passport.json';
import portfolio from './portfolio.json';
import profile from './profile.json';
import renovation from './renovation.json';
import selling from './selling.json';
import shell from './shell.json';
import statement from './statement.json';
import tools from './tools.json';
import value from './value.json';
import vault from './vault.json';

export const italian = {
  account,
  addresses,
  alerts,
  appraisal,
  auth,
  bills,
  billScan,
  buyer,
  charts,
  chat,
  coins,
  common,
  documents,
  documentSharing,
  errors,
  finances,
  forms,
  homeForm,
  homes,
  jobs,
  legal,
  listing,
  lock,
  map,
  market,
  moderation,
  mortgage,
  offline,
  passport,
  portfolio,
  profile,
  renovation,
  selling,
  shell,
  statement,
  tools,
  value,
  vault,
};
