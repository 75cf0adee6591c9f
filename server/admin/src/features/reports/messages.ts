const en = {
  reports: { menu: { dashboard: "Dashboard", ledger: "Ledger", tourPlanning: "Tour planning" } },
};

const ru: typeof en = {
  reports: { menu: { dashboard: "Сводка", ledger: "Платежи", tourPlanning: "План гастролей" } },
};

export const messages = { ru, en };
