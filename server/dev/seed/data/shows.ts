import type { ShowRow } from "../../../src/db/schema/catalog.ts";

/** Keyed by show id, which is also the name of the show's file in `posters/`. */
export const showData = {
  "kyz-zhibek": {
    title: { kk: "Қыз Жібек", ru: "Кыз Жибек", en: "Kyz Zhibek" },
    description: {
      kk: "Даланың ұлы махаббат дастаны домбыра ансамблінің жанды сүйемелдеуімен қайта жырланады. Төлеген Жібекті іздеп алыс жолға шығады, ал оның соңғы сәлемін алты қаз жеткізеді. Қырық метр жібек сахнада бірде көшке, бірде көлге, бірде қалыңдықтың желегіне айналады.",
      ru: "Великая степная история любви под живой ансамбль домбристов. Толеген отправляется в дальний путь ради Жибек, а его последнее слово приносят домой шесть гусей. Сорок метров шёлка становятся на сцене то караваном, то озером, то фатой невесты.",
      en: "The steppe's great love story, retold with a live dombra ensemble. Tolegen rides across the land for Zhibek, and six wild geese carry his last words home. Forty metres of silk become a caravan, a lake and a bridal veil.",
    },
    castLine: {
      kk: "Фестиваль труппасы, 14 орындаушы",
      ru: "Труппа фестиваля, 14 артистов",
      en: "The festival company, 14 performers",
    },
    durationMin: 140,
    ageRating: "12+",
    language: "kk",
    published: true,
  },
  "the-seagull": {
    title: { kk: "Шағала", ru: "Чайка", en: "The Seagull" },
    description: {
      kk: "Көл жағасындағы үйде бәрі ғашық, бірақ ешкімнің сезімі жауап таппайды. Чеховтың дарын мен даңқ туралы комедиясы су толтырылған сахнада ойналады: әр қадамнан толқын тарайды. Бір үзілісі бар.",
      ru: "В доме у озера все влюблены, и все не в тех. Чеховскую комедию о таланте и славе играют на сцене, залитой водой: от каждого шага расходятся круги. Идёт с одним антрактом.",
      en: "In a house by the lake, everyone is in love with the wrong person. Chekhov's comedy of talent and fame is played on a flooded stage, where every step leaves ripples. With one interval.",
    },
    castLine: {
      kk: "«Көл» студиясы, 10 орындаушы",
      ru: "Студия «Озеро», 10 артистов",
      en: "The Lake Studio, 10 performers",
    },
    durationMin: 170,
    ageRating: "16+",
    language: "ru",
    published: true,
  },
  "the-cherry-orchard": {
    title: { kk: "Шие бағы", ru: "Вишнёвый сад", en: "The Cherry Orchard" },
    description: {
      kk: "Бақ тамызда сатылады, ал үй иелері би кешін өткізіп жатыр. Чеховтың соңғы пьесасы балалық шақпен қоштасу туралы жарқын әрі күлкілі хикаяға айналған. Сахнада шағын оркестр ойнайды.",
      ru: "В августе сад продадут, а хозяева дают бал. Последняя пьеса Чехова стала светлой и смешной историей о прощании с домом детства. На сцене играет маленький оркестр.",
      en: "The orchard goes to auction in August, and its owners are giving a ball. Chekhov's last play becomes a bright, funny farewell to a childhood home, with a small band on stage.",
    },
    castLine: {
      kk: "Фестиваль труппасы, 12 орындаушы және квартет",
      ru: "Труппа фестиваля, 12 артистов и квартет",
      en: "The festival company, 12 performers and a quartet",
    },
    durationMin: 160,
    ageRating: "12+",
    language: "ru",
    published: true,
  },
  "kozy-korpesh": {
    title: {
      kk: "Қозы Көрпеш – Баян сұлу",
      ru: "Козы Корпеш и Баян Сулу",
      en: "Kozy Korpesh and Bayan Sulu",
    },
    description: {
      kk: "Олар дүниеге келмей жатып атастырылды, бірақ әкенің уәдесі бұзылды. Көне жыр қобыз үнімен, хормен және көлеңке театрымен өріледі. Орыс тіліндегі субтитрмен жүреді.",
      ru: "Их обручили ещё до рождения, но отец нарушил слово. Древнюю поэму рассказывают кобыз, хор и театр теней. Идёт с русскими субтитрами.",
      en: "They were promised to each other before they were born, until a father broke his word. The ancient poem is told with kobyz, choir and shadow play. With Russian surtitles.",
    },
    castLine: {
      kk: "«Аягөз» ансамблі, 16 орындаушы",
      ru: "Ансамбль «Аягоз», 16 артистов",
      en: "The Ayagoz Ensemble, 16 performers",
    },
    durationMin: 130,
    ageRating: "12+",
    language: "kk",
    published: true,
  },
  abai: {
    title: { kk: "Абай. Қара сөздер", ru: "Абай. Слова назидания", en: "Abai: The Book of Words" },
    description: {
      kk: "Желсіз түн, жарық ай және ақ қағаз алдында отырған ақын. Абайдың қара сөздері мен әндері бүгінгі көрерменмен ашық әңгімеге айналады. Үзіліссіз камералық қойылым.",
      ru: "Безветренная ночь, ясная луна и поэт перед чистым листом. «Слова назидания» и песни Абая звучат как прямой разговор с сегодняшним зрителем. Камерный спектакль без антракта.",
      en: "A windless night, a bright moon and a poet before a blank page. Abai's prose and songs become a frank conversation with today's audience. A chamber piece with no interval.",
    },
    castLine: {
      kk: "Үш актер және домбырашы",
      ru: "Три актёра и домбрист",
      en: "Three actors and a dombra player",
    },
    durationMin: 95,
    ageRating: "12+",
    language: "kk",
    published: true,
  },
  "aldar-kose": {
    title: { kk: "Алдар Көсе", ru: "Алдар Косе", en: "Aldar Kose" },
    description: {
      kk: "Даладағы ең айлакер қу тесік тонын сараң байға қалай өткізді? Үлкен қуыршақтар, әндер және қырсық есек қатысатын отбасылық ертегі. Қойылымнан кейін балалар қуыршақтармен таныса алады.",
      ru: "Как самый хитрый плут степи продал жадному баю дырявую шубу? Семейная сказка с большими куклами, песнями и очень упрямым осликом. После спектакля дети могут познакомиться с куклами.",
      en: "How did the steppe's cleverest trickster sell a coat full of holes to a miser? A family tale with giant puppets, songs and a very stubborn donkey. Children can meet the puppets afterwards.",
    },
    castLine: {
      kk: "«Қоржын» қуыршақ театры, 6 орындаушы",
      ru: "Театр кукол «Коржын», 6 артистов",
      en: "The Korzhyn Puppet Company, 6 performers",
    },
    durationMin: 60,
    ageRating: "6+",
    language: "kk",
    published: true,
  },
  hamlet: {
    title: { kk: "Гамлет", ru: "Гамлет", en: "Hamlet" },
    description: {
      kk: "Бос сахна, жалғыз жарық сәулесі және бәрі бірін-бірі аңдыған патшалық. Шекспир трагедиясы соқпалы аспаптар ырғағындағы саяси триллер ретінде қойылған. Сахналық түтін мен жарқылдаған жарық қолданылады.",
      ru: "Пустая сцена, единственный луч света и королевство, где все следят за всеми. Трагедия Шекспира поставлена как политический триллер под живые барабаны. Используются сценический дым и вспышки света.",
      en: "A bare stage, one beam of light and a kingdom where everyone is watched. Shakespeare's tragedy is staged as a political thriller to live drums. Uses stage smoke and flashing lights.",
    },
    castLine: {
      kk: "«Солтүстік мұнара» труппасы, 11 орындаушы",
      ru: "Труппа «Северная башня», 11 артистов",
      en: "The North Tower Company, 11 performers",
    },
    durationMin: 190,
    ageRating: "16+",
    language: "ru",
    published: true,
  },
  "the-government-inspector": {
    title: { kk: "Ревизор", ru: "Ревизор", en: "The Government Inspector" },
    description: {
      kk: "Шағын қалаға жасырын тексеруші келе жатыр. Үрейленген шенеуніктер қалтасы тесік жолаушыны сол деп қалады. Гоголь комедиясы он екі есігі мен үрмелі оркестрі бар екпінді фарсқа айналған.",
      ru: "В уездный город едет ревизор, да ещё инкогнито. Перепуганные чиновники принимают за него проезжего без гроша. Комедия Гоголя стала стремительным фарсом с двенадцатью дверями и духовым оркестром.",
      en: "An inspector is coming to town, incognito, and the terrified officials mistake a penniless traveller for him. Gogol's comedy races along as a farce with twelve doors and a brass band.",
    },
    castLine: {
      kk: "«Жәрмеңке» театры, 15 орындаушы",
      ru: "Театр «Ярмарка», 15 артистов",
      en: "The Fairground Players, 15 performers",
    },
    durationMin: 150,
    ageRating: "12+",
    language: "ru",
    published: true,
  },
  "night-train": {
    title: {
      kk: "Түркістанға түнгі пойыз",
      ru: "Ночной поезд в Туркестан",
      en: "Night Train to Turkistan",
    },
    description: {
      kk: "Бір вагон, сегіз бейтаныс жолаушы және таң атқанша созылатын жол. Доңғалақ ырғағына құрылған сөзсіз би қойылымы: әр чемоданның өз хикаясы бар.",
      ru: "Один вагон, восемь незнакомцев и дорога до рассвета. Танцевальный спектакль без слов в ритме колёс: у каждого чемодана здесь своя история.",
      en: "One carriage, eight strangers and a journey that lasts until dawn. A dance piece without words, set to the rhythm of the rails, in which every suitcase has a story.",
    },
    castLine: {
      kk: "«Бекет» би ұжымы, 8 биші",
      ru: "Танцевальная компания «Бекет», 8 танцовщиков",
      en: "The Beket Dance Company, 8 dancers",
    },
    durationMin: 80,
    ageRating: "14+",
    language: "wordless",
    published: true,
  },
  "the-snow-queen": {
    title: { kk: "Қар ханшайымы", ru: "Снежная королева", en: "The Snow Queen" },
    description: {
      kk: "Герда досын іздеп жер шетіне аттанады. Андерсен ертегісі әуе акробатикасымен және зал үстінен жауатын қағаз қармен қойылған.",
      ru: "Герда идёт за другом на край света. Сказка Андерсена с воздушной акробатикой и бумажным снегом над залом.",
      en: "Gerda walks to the end of the world for her friend. Andersen's tale, with aerial acrobatics and paper snow falling over the audience.",
    },
    castLine: {
      kk: "Фестиваль труппасы, 9 орындаушы",
      ru: "Труппа фестиваля, 9 артистов",
      en: "The festival company, 9 performers",
    },
    durationMin: 75,
    ageRating: "6+",
    language: "ru",
    published: false,
  },
} satisfies Record<string, Omit<ShowRow, "id" | "posterId" | "createdAt">>;

export type ShowId = keyof typeof showData;
