import { account } from './fr/account';
import { brief } from './fr/brief';
import { common } from './fr/common';
import { compass } from './fr/compass';
import { forecast } from './fr/forecast';
import { hazards } from './fr/hazards';
import { history } from './fr/history';
import { interests } from './fr/interests';
import { map } from './fr/map';
import { notifications } from './fr/notifications';
import { nowcast } from './fr/nowcast';
import { places } from './fr/places';
import { pro } from './fr/pro';
import { rewind } from './fr/rewind';
import { search } from './fr/search';
import { settings } from './fr/settings';
import { signIn } from './fr/signIn';
import { today } from './fr/today';
import { upgrade } from './fr/upgrade';
import { warnings } from './fr/warnings';

export const FRENCH_STRINGS = {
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
