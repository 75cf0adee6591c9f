const en = {
  moderation: { menu: { moderation: "Moderation" } },
};

const ru: typeof en = {
  moderation: { menu: { moderation: "Модерация" } },
};

export const messages = { ru, en };
