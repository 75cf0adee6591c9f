const en = {
  audit: { menu: { audit: "Audit log" } },
};

const ru: typeof en = {
  audit: { menu: { audit: "Журнал действий" } },
};

export const messages = { ru, en };
