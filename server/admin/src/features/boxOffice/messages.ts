const en = {
  boxOffice: { menu: { boxOffice: "Box office", orders: "Orders" } },
};

const ru: typeof en = {
  boxOffice: { menu: { boxOffice: "Касса", orders: "Заказы" } },
};

export const messages = { ru, en };
