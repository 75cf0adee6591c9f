const en = {
  awards: {
    title: "Audience Award",
    subtitle: "The app shows the latest season that has started.",
    emptyTitle: "No seasons yet",
    emptyDescription:
      "Add a season, then choose its finalists. Votes already cast count towards it.",
    create: "Add a season",
    createTitle: "New season",
    edit: "Edit title and dates",
    deleteTitle: "Delete this season?",
    fields: {
      title: "Title",
      startsAt: "Starts",
      endsAt: "Ends",
      state: "Status",
      finalists: "Finalists",
      winner: "Winner",
    },
    startsAtHint: "In your time zone. From then on, the app shows this season.",
    endsAtHint: "In your time zone. The season closes by itself if it has finalists.",
    states: {
      scheduled: "Scheduled",
      open: "Open",
      finalists: "Finalists chosen",
      overdue: "Needs finalists",
      closed: "Closed",
      current: "In the app",
    },
    overdue:
      "The end date has passed, but the season stays open because it has no published finalists. Saving finalists closes it at once and announces the winner.",
    noFinalists: "Choose finalists before the end date. Without them the season stays open.",
    winnerNote: "Closed on %{time}. The results no longer change.",
    ranking: {
      title: "Finalists and ranking",
      description:
        "Tick the finalists. The one with the highest score wins when the season closes.",
      finalTitle: "Final ranking",
      empty: "There are no published shows yet.",
      rank: "#",
      show: "Show",
      score: "Score",
      finalist: "Finalist",
      leader: "Leading finalist",
      save: "Save finalists",
      saved: "Finalists saved",
    },
    close: {
      action: "Close the season",
      title: "Close the season now?",
      description:
        "The highest-ranked finalist wins: right now that is %{title}. Viewers are notified, and the results can't be changed afterwards.",
      done: "The season is closed",
    },
  },
};

const ru: typeof en = {
  awards: {
    title: "Премия зрителей",
    subtitle: "В приложении показан последний начавшийся сезон.",
    emptyTitle: "Сезонов пока нет",
    emptyDescription: "Добавьте сезон и выберите финалистов. Уже отданные голоса будут учтены.",
    create: "Добавить сезон",
    createTitle: "Новый сезон",
    edit: "Изменить",
    deleteTitle: "Удалить этот сезон?",
    fields: {
      title: "Название",
      startsAt: "Начало",
      endsAt: "Окончание",
      state: "Статус",
      finalists: "Финалисты",
      winner: "Победитель",
    },
    startsAtHint: "По вашему времени. С этого момента сезон виден в приложении.",
    endsAtHint: "По вашему времени. Если есть финалисты, сезон завершится сам.",
    states: {
      scheduled: "Запланирован",
      open: "Идёт",
      finalists: "Финалисты выбраны",
      overdue: "Нужны финалисты",
      closed: "Завершён",
      current: "В приложении",
    },
    overdue:
      "Дата окончания прошла, но сезон не завершён: у него нет опубликованных финалистов. Как только вы их сохраните, сезон завершится и победитель будет объявлен.",
    noFinalists: "Выберите финалистов до даты окончания. Без них сезон не завершится.",
    winnerNote: "Сезон завершён %{time}. Итоги больше не меняются.",
    ranking: {
      title: "Финалисты и рейтинг",
      description: "Отметьте финалистов. При завершении сезона победит тот, у кого выше рейтинг.",
      finalTitle: "Итоговый рейтинг",
      empty: "Опубликованных спектаклей пока нет.",
      rank: "№",
      show: "Спектакль",
      score: "Рейтинг",
      finalist: "Финалист",
      leader: "Лидер финала",
      save: "Сохранить финалистов",
      saved: "Финалисты сохранены",
    },
    close: {
      action: "Завершить сезон",
      title: "Завершить сезон сейчас?",
      description:
        "Победит финалист с наибольшим рейтингом: сейчас это «%{title}». Зрители получат уведомление, изменить итоги будет нельзя.",
      done: "Сезон завершён",
    },
  },
};

export const messages = { ru, en };
