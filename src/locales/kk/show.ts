export default {
  openPoster: "Постерді ашу",
  posterLabel: "«{{title}}» қойылымының постері",
  share: "Бөлісу",
  shareFailed: "Сілтемемен бөлісу мүмкін болмады",
  more: "Толығырақ",
  less: "Жасыру",
  duration: { hours: "{{hours}} сағ", minutes: "{{minutes}} мин" },
  languages: {
    kk: "Қазақ тілінде",
    ru: "Орыс тілінде",
    ky: "Қырғыз тілінде",
    en: "Ағылшын тілінде",
    wordless: "Сөзсіз",
  },
  buy: "Алу",
  chooseSeats: "Орын таңдау · {{price}} бастап",
  priceFrom: "{{price}} бастап",
  soldOut: "Билет жоқ",
  cancelled: "Болмайды",
  salesOpen: "Сатылым басталады: {{date}}",
  movedFrom: "Бұрынғы уақыты: {{date}}",
  noDates: {
    title: "Жақын арада көрсетілім жоқ",
    message:
      "«Қалаймын» түймесін басыңыз, сонда фестиваль бұл қойылымды қалаңызда күтетінін біледі.",
  },
  unavailable: {
    title: "Қойылым қолжетімсіз",
    message: "Ол афишадан алынған немесе сілтеме толық емес.",
    openPlaybill: "Афишаны ашу",
  },
};
