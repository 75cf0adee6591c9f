import award from "./en/award";
import cabinet from "./en/cabinet";
import checkout from "./en/checkout";
import cityPicker from "./en/cityPicker";
import common from "./en/common";
import discussion from "./en/discussion";
import notifications from "./en/notifications";
import playbill from "./en/playbill";
import seatMap from "./en/seatMap";
import settings from "./en/settings";
import show from "./en/show";
import signIn from "./en/signIn";
import support from "./en/support";
import tickets from "./en/tickets";
import votes from "./en/votes";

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
