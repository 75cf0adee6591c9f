const en = {
  publishing: { menu: { shows: "Shows", performances: "Performances", cities: "Cities" } },
};

const ru: typeof en = {
  publishing: { menu: { shows: "Спектакли", performances: "Показы", cities: "Города" } },
};

export const messages = { ru, en };
