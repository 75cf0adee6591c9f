import award from "./ru/award";
import cabinet from "./ru/cabinet";
import checkout from "./ru/checkout";
import cityPicker from "./ru/cityPicker";
import common from "./ru/common";
import discussion from "./ru/discussion";
import notifications from "./ru/notifications";
import playbill from "./ru/playbill";
import seatMap from "./ru/seatMap";
import settings from "./ru/settings";
import show from "./ru/show";
import signIn from "./ru/signIn";
import support from "./ru/support";
import tickets from "./ru/tickets";
import votes from "./ru/votes";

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
