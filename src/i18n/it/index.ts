import account from './account.json';
import addresses from './addresses.json';
import affordability from './affordability.json';
import alerts from './alerts.json';
import appraisal from './appraisal.json';
import auth from './auth.json';
import bills from './bills.json';
import billScan from './billScan.json';
import buyer from './buyer.json';
import calculators from './calculators.json';
import charts from './charts.json';
import chat from './chat.json';
import closingCosts from './closingCosts.json';
import coins from './coins.json';
import common from './common.json';
import documents from './documents.json';
import documentSharing from './documentSharing.json';
import errors from './errors.json';
import finances from './finances.json';
import floorArea from './floorArea.json';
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
import neighbourhood from './neighbourhood.json';
import notifications from './notifications.json';
import offers from './offers.json';
import offline from './offline.json';
import passport from './passport.json';
import portfolio from './portfolio.json';
import priceCheck from './priceCheck.json';
import proceeds from './proceeds.json';
import profile from './profile.json';
import renovation from './renovation.json';
import sale from './sale.json';
import selling from './selling.json';
import shell from './shell.json';
import simulator from './simulator.json';
import statement from './statement.json';
import tools from './tools.json';
import value from './value.json';
import vault from './vault.json';
import visits from './visits.json';
import widget from './widget.json';

export const italian = {
  account,
  addresses,
  affordability,
  alerts,
  appraisal,
  auth,
  bills,
  billScan,
  buyer,
  calculators,
  charts,
  chat,
  closingCosts,
  coins,
  common,
  documents,
  documentSharing,
  errors,
  finances,
  floorArea,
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
  neighbourhood,
  notifications,
  offers,
  offline,
  passport,
  portfolio,
  priceCheck,
  proceeds,
  profile,
  renovation,
  sale,
  selling,
  shell,
  simulator,
  statement,
  tools,
  value,
  vault,
  visits,
  widget,
};
