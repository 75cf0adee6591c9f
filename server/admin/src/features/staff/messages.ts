const en = {
  staff: { menu: { staff: "Staff" } },
};

const ru: typeof en = {
  staff: { menu: { staff: "Сотрудники" } },
};

export const messages = { ru, en };
