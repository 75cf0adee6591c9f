export default {
  yourCity: "Сіздің қалаңыз",
  changeCity: "{{city}}, қаланы ауыстыру",
  search: "Іздеу",
  closeSearch: "Іздеуді жабу",
  searchPlaceholder: "Атауы, актер немесе сахна",
  allDates: "Барлық күндер",
  thisWeekend: "Осы демалыста",
  cityCount_one: "{{count}} қала",
  cityCount_other: "{{count}} қала",
  priceCaption: "Бастапқы баға",
  tickets: "Билеттер",
  details: "Толығырақ",
  empty: {
    cityTitle: "Бұл қалада әзірге қойылым жоқ — барлық қаланы қараңыз",
    festivalTitle: "Афиша әлі жарияланған жоқ",
    message:
      "Осында көргіңіз келетін қойылымдарды белгілеңіз. Фестиваль гастрольді тілектеріңізге қарай жоспарлайды.",
    openWishList: "Тілектер тізімін ашу",
  },
  noResults: {
    title: "Ештеңе табылмады",
    message: "Басқа сөзбен іздеп немесе басқа күнді таңдап көріңіз.",
    clear: "Сүзгілерді тазалау",
    searchAllCities: "Барлық қаладан іздеу",
  },
};
