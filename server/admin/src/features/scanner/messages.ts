const en = {
  scanner: { menu: { scanner: "Door scanner" } },
};

const ru: typeof en = {
  scanner: { menu: { scanner: "Сканер билетов" } },
};

export const messages = { ru, en };
