import ask from './ask.json';
import calendar from './calendar.json';
import comingSoon from './comingSoon.json';
import common from './common.json';
import festivals from './festivals.json';
import gita from './gita.json';
import horoscope from './horoscope.json';
import kundli from './kundli.json';
import legal from './legal.json';
import listen from './listen.json';
import location from './location.json';
import onboarding from './onboarding.json';
import panchang from './panchang.json';
import premium from './premium.json';
import reminders from './reminders.json';
import routine from './routine.json';
import settings from './settings.json';
import today from './today.json';

export const hi = {
  ask,
  calendar,
  comingSoon,
  common,
  festivals,
  gita,
  horoscope,
  kundli,
  legal,
  listen,
  location,
  onboarding,
  panchang,
  premium,
  reminders,
  routine,
  settings,
  today,
};
