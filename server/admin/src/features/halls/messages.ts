import { seatMapMessages } from "../../components/SeatMap/messages.ts";
import { builderMessages } from "./builder/messages.ts";
import { importMessages } from "./import/messages.ts";

const en = {
  seatMap: seatMapMessages.en,
  halls: {
    builder: builderMessages.en,
    import: importMessages.en,
    menu: { halls: "Halls" },
    name: "Hall name",
    moreItems: "and %{count} more",
    counts: {
      seats: "%{count} seat |||| %{count} seats",
      sections: "%{count} section |||| %{count} sections",
      zones: "%{count} price zone |||| %{count} price zones",
    },
    fields: {
      section: "Section",
      row: "Row",
      seat: "Seat, or first seat",
      lastSeat: "Last seat",
      seatCount: "Number of seats",
      zone: "Price zone",
      x: "X coordinate",
      y: "Y coordinate",
      wheelchair: "Wheelchair space",
      unused: "Not used",
    },
    list: {
      subtitle: "The seating plans that viewers choose their seats from.",
      create: "Add a hall",
      createTitle: "New hall",
      emptyTitle: "No halls yet",
      emptyDescription: "Import the venue's seating plan, or build one from sections and rows.",
      seats: "Seats",
      sections: "Sections",
      performances: "Performances",
    },
    editor: {
      save: "Save hall",
      saved: "Hall saved",
      delete: "Delete hall",
      deleted: "Hall deleted",
      deleteTitle: "Delete “%{name}”?",
      deleteDescription: "Its seating plan will be deleted too. This can't be undone.",
      inUse:
        "This hall has performances. Changes apply to the upcoming ones at once; sold and held seats must stay where they are.",
    },
    newZones: {
      title: "Prices for the new zones",
      description:
        "Upcoming performances in this hall will sell these zones at the prices you enter here. You can then change a price on each performance's page.",
    },
    source: {
      title: "Seats",
      description:
        "Import the venue's file, or describe the sections and rows, starting at the stage.",
      replaceTitle: "Replace the plan",
      replaceDescription: "Seats with the same section, row and number keep their tickets.",
      file: "Import a file",
      builder: "Build from rows",
    },
    plan: {
      title: "Seating plan",
      undo: "Undo",
      zones: "Price zones",
      seatZone: "Zone: %{zone}",
      wheelchairSpaces: "Wheelchair spaces",
      selectionHint:
        "Select seats on the plan to set their price zone or to mark wheelchair spaces.",
      selected: "%{smart_count} seat selected |||| %{smart_count} seats selected",
      zoneHint: "Choose a zone or type a new name",
      setZone: "Set zone",
      markWheelchair: "Mark for wheelchairs",
      unmarkWheelchair: "Remove the mark",
      removeSeats: "Remove seats",
      overlap: "The section would cover other seats there. Move it to a free area.",
    },
    translations: {
      title: "Section names in other languages",
      description: "Optional. Without translations, viewers see the names on the plan.",
      add: "Add translations",
    },
    unsavedChanges: "Your changes to this hall will be lost.",
  },
};

const ru: typeof en = {
  seatMap: seatMapMessages.ru,
  halls: {
    builder: builderMessages.ru,
    import: importMessages.ru,
    menu: { halls: "Залы" },
    name: "Название зала",
    moreItems: "и ещё %{count}",
    counts: {
      seats: "%{count} место |||| %{count} места |||| %{count} мест",
      sections: "%{count} сектор |||| %{count} сектора |||| %{count} секторов",
      zones: "%{count} ценовая зона |||| %{count} ценовые зоны |||| %{count} ценовых зон",
    },
    fields: {
      section: "Сектор",
      row: "Ряд",
      seat: "Место (первое)",
      lastSeat: "Место по",
      seatCount: "Количество мест",
      zone: "Ценовая зона",
      x: "Координата X",
      y: "Координата Y",
      wheelchair: "Место для коляски",
      unused: "Не используется",
    },
    list: {
      subtitle: "Схемы, на которых зрители выбирают места.",
      create: "Добавить зал",
      createTitle: "Новый зал",
      emptyTitle: "Залов пока нет",
      emptyDescription:
        "Загрузите схему, которую прислала площадка, или соберите её из секторов и рядов.",
      seats: "Места",
      sections: "Секторы",
      performances: "Показы",
    },
    editor: {
      save: "Сохранить зал",
      saved: "Зал сохранён",
      delete: "Удалить зал",
      deleted: "Зал удалён",
      deleteTitle: "Удалить «%{name}»?",
      deleteDescription: "Схема зала тоже будет удалена. Отменить это нельзя.",
      inUse:
        "В этом зале есть показы. Изменения сразу коснутся предстоящих; проданные и забронированные места должны остаться как есть.",
    },
    newZones: {
      title: "Цены для новых зон",
      description:
        "На предстоящих показах в этом зале места этих зон поступят в продажу по указанным ценам. Потом цену можно изменить на странице каждого показа.",
    },
    source: {
      title: "Места",
      description: "Загрузите файл площадки или опишите секторы и ряды, начиная от сцены.",
      replaceTitle: "Заменить схему",
      replaceDescription: "Места с тем же сектором, рядом и номером сохранят свои билеты.",
      file: "Загрузить файл",
      builder: "Собрать из рядов",
    },
    plan: {
      title: "Схема зала",
      undo: "Отменить",
      zones: "Ценовые зоны",
      seatZone: "Зона: %{zone}",
      wheelchairSpaces: "Места для колясок",
      selectionHint:
        "Выделите места на схеме, чтобы назначить им ценовую зону или отметить места для колясок.",
      selected:
        "Выбрано %{smart_count} место |||| Выбрано %{smart_count} места |||| Выбрано %{smart_count} мест",
      zoneHint: "Выберите или введите новую",
      setZone: "Назначить зону",
      markWheelchair: "Отметить для колясок",
      unmarkWheelchair: "Снять отметку",
      removeSeats: "Убрать места",
      overlap: "Здесь сектор закроет другие места. Сдвиньте его на свободный участок.",
    },
    translations: {
      title: "Названия секторов на других языках",
      description: "Необязательно. Без переводов зрители увидят названия со схемы.",
      add: "Добавить переводы",
    },
    unsavedChanges: "Изменения в этом зале будут потеряны.",
  },
};

export const messages = { ru, en };
