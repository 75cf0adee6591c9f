const en = {
  label: "Seat map",
  stage: "Stage",
  seat: "%{section}, row %{row}, seat %{label}",
  wheelchairSpace: "Wheelchair space",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  fit: "Show the whole hall",
  keyboardHint: "Arrow keys move between seats. Space selects a seat. Escape clears the selection.",
  tools: { select: "Select", pan: "Pan", moveSection: "Move section" },
  hints: {
    select:
      "Click a seat, a row number or a section name, or drag over several seats. Shift adds to the selection. Ctrl and the wheel zoom.",
    pan: "Drag to move around the hall. Ctrl and the wheel zoom.",
    moveSection:
      "Drag a section by any of its seats, or point at a seat and press Shift with an arrow key.",
  },
};

const ru: typeof en = {
  label: "Схема зала",
  stage: "Сцена",
  seat: "%{section}, ряд %{row}, место %{label}",
  wheelchairSpace: "Место для коляски",
  zoomIn: "Приблизить",
  zoomOut: "Отдалить",
  fit: "Показать весь зал",
  keyboardHint:
    "Стрелки — переход между местами, пробел — выбрать место, Escape — снять выделение.",
  tools: { select: "Выделение", pan: "Обзор", moveSection: "Сдвинуть сектор" },
  hints: {
    select:
      "Нажмите на место, номер ряда или название сектора либо обведите несколько мест. Shift добавляет к выделению, Ctrl и колесо меняют масштаб.",
    pan: "Перетаскивайте схему, чтобы осмотреть зал. Ctrl и колесо меняют масштаб.",
    moveSection:
      "Перетащите сектор за любое место или наведите курсор на место и нажмите Shift со стрелкой.",
  },
};

export const seatMapMessages = { ru, en };
