const en = {
  awards: { menu: { awards: "Audience Award" } },
};

const ru: typeof en = {
  awards: { menu: { awards: "Приз зрителей" } },
};

export const messages = { ru, en };
