const en = {
  support: { menu: { support: "Support" } },
};

const ru: typeof en = {
  support: { menu: { support: "Обращения" } },
};

export const messages = { ru, en };
