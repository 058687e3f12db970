import attendance from './attendance.json';
import board from './board.json';
import club from './club.json';
import common from './common.json';
import desk from './desk.json';
import discover from './discover.json';
import history from './history.json';
import home from './home.json';
import participants from './participants.json';
import places from './places.json';
import profile from './profile.json';
import session from './session.json';
import sessionForm from './sessionForm.json';
import settings from './settings.json';
import signIn from './signIn.json';

export default {
  attendance,
  board,
  club,
  common,
  desk,
  discover,
  history,
  home,
  participants,
  places,
  profile,
  session,
  sessionForm,
  settings,
  signIn,
};
