import { account } from './en/account';
import { brief } from './en/brief';
import { common } from './en/common';
import { compass } from './en/compass';
import { forecast } from './en/forecast';
import { hazards } from './en/hazards';
import { history } from './en/history';
import { interests } from './en/interests';
import { map } from './en/map';
import { notifications } from './en/notifications';
import { nowcast } from './en/nowcast';
import { places } from './en/places';
import { pro } from './en/pro';
import { rewind } from './en/rewind';
import { search } from './en/search';
import { settings } from './en/settings';
import { signIn } from './en/signIn';
import { today } from './en/today';
import { upgrade } from './en/upgrade';
import { warnings } from './en/warnings';

export const ENGLISH_STRINGS = {
  account,
  brief,
  common,
  compass,
  forecast,
  hazards,
  history,
  interests,
  map,
  notifications,
  nowcast,
  places,
  pro,
  rewind,
  search,
  settings,
  signIn,
  today,
  upgrade,
  warnings,
};
