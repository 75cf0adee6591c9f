import CalendarMonthOutlined from "@mui/icons-material/CalendarMonthOutlined";
import PlaceOutlined from "@mui/icons-material/PlaceOutlined";
import TheaterComedyOutlined from "@mui/icons-material/TheaterComedyOutlined";
import type { StaffRole } from "../../api/session.ts";
import { translateText } from "../../lib/locale.ts";
import type { Feature } from "../feature.ts";
import { CityCreate, CityEdit } from "./cities/CityForm.tsx";
import { CityList } from "./cities/CityList.tsx";
import { en } from "./locales/en.ts";
import { ru } from "./locales/ru.ts";
import { PerformanceCreate, PerformanceEdit } from "./performances/PerformanceForm.tsx";
import { PerformanceList } from "./performances/PerformanceList.tsx";
import { PerformancePage } from "./performances/PerformancePage.tsx";
import { ShowCreate, ShowEdit } from "./shows/ShowForm.tsx";
import { ShowList } from "./shows/ShowList.tsx";

const roles: StaffRole[] = ["admin"];

export const publishingFeature: Feature = {
  menuItems: [
    {
      group: "programme",
      label: "publishing.menu.shows",
      icon: TheaterComedyOutlined,
      path: "/shows",
      roles,
    },
    {
      group: "programme",
      label: "publishing.menu.performances",
      icon: CalendarMonthOutlined,
      path: "/performances",
      roles,
    },
    {
      group: "programme",
      label: "publishing.menu.cities",
      icon: PlaceOutlined,
      path: "/cities",
      roles,
    },
  ],
  resources: [
    {
      name: "shows",
      list: ShowList,
      create: ShowCreate,
      edit: ShowEdit,
      recordRepresentation: (show) => translateText(show.title),
      roles,
    },
    {
      name: "performances",
      list: PerformanceList,
      create: PerformanceCreate,
      edit: PerformanceEdit,
      show: PerformancePage,
      roles,
    },
    {
      name: "cities",
      list: CityList,
      create: CityCreate,
      edit: CityEdit,
      recordRepresentation: (city) => translateText(city.name),
      roles,
    },
  ],
  messages: { ru, en },
};
