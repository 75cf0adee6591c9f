import award from "./kk/award";
import cabinet from "./kk/cabinet";
import checkout from "./kk/checkout";
import cityPicker from "./kk/cityPicker";
import common from "./kk/common";
import discussion from "./kk/discussion";
import notifications from "./kk/notifications";
import playbill from "./kk/playbill";
import seatMap from "./kk/seatMap";
import settings from "./kk/settings";
import show from "./kk/show";
import signIn from "./kk/signIn";
import support from "./kk/support";
import tickets from "./kk/tickets";
import votes from "./kk/votes";

export default {
  common,
  signIn,
  cityPicker,
  playbill,
  show,
  seatMap,
  checkout,
  tickets,
  votes,
  award,
  cabinet,
  discussion,
  support,
  settings,
  notifications,
};
