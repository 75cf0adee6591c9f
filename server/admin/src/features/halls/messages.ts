const en = {
  halls: { menu: { halls: "Halls" } },
};

const ru: typeof en = {
  halls: { menu: { halls: "Залы" } },
};

export const messages = { ru, en };
