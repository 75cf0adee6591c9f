import type { ShowId } from "./shows.ts";

/** A plain string is the text of an ordinary post by any viewer. */
export type PostData =
  | string
  | { kind: "test_viewer" | "reported" | "hidden"; text: string }
  | { kind: "deleted_viewer"; text: "" };

/** Each show's posts, oldest first. */
export const postData: Partial<Record<ShowId, PostData[]>> = {
  "kyz-zhibek": [
    "Алты қаз ұшатын сахнада бүкіл зал тынып қалды. Көз жасымды ұстай алмадым.",
    "Шёлк, который превращается в озеро, надо видеть. До сих пор не понимаю, как это сделано.",
    "I don't speak Kazakh and still followed every scene. The music does half the storytelling.",
    "Подскажите, с балкона хорошо видно?",
    "С балкона даже лучше: видно весь узор, который выкладывают из ткани.",
    "Әжемді ертіп бардым. Барлық әнді іштей қосылып айтып отырды.",
    {
      kind: "test_viewer",
      text: "Got two seats in the stalls for my mum's birthday. She has no idea yet!",
    },
    "Домбырашылар керемет! Күйлердің жазбасы шыға ма екен?",
    "Бекежан здесь не злодей, а человек, которого жалко. Неожиданно и очень убедительно.",
    { kind: "deleted_viewer", text: "" },
    "Он жасар балаға ауыр болмай ма?",
    "Біз он бір жастағы қызымызбен бардық, көз алмай қарады. Соңы мұңды, алдын ала айтып қойыңыз.",
    "Первый акт показался затянутым, зато второй пролетел на одном дыхании.",
    "The costumes alone are worth the ticket. That headdress!",
    "Ақтауға да келіңіздерші! Бізде күтіп жүргендер көп.",
    "Приходите минут за тридцать: в фойе выставка эскизов костюмов.",
    {
      kind: "reported",
      text: "Продам два билета в партер, дороже кассы. Кому надо, отвечайте здесь.",
    },
    "Жібектің соңғы әні әлі құлағымда тұр.",
    "Is there an interval? Planning dinner afterwards.",
    "Yes, one, about twenty minutes. We were out by half past nine.",
    "Мектепте оқығанда мән бермеппін. Енді жырды қайта оқып шықтым.",
    "Иду второй раз, теперь с родителями.",
    "Жарық қоюшыға бөлек алғыс. Дала таңы шынымен атқандай болды.",
    "Сидели на местах для колясок: заезд удобный, сцену видно полностью. Спасибо!",
    "Шымкентте асыға күтеміз, бүкіл бөлімімізбен билет алдық.",
    "Best thing I've seen this season. It has my vote.",
    "Көш сахнасы қандай әдемі! Бар болғаны он төрт адам екеніне сену қиын.",
    "Живой звук без микрофонов, и слышно каждое слово. Редкость.",
    "Астанадағы үлкен залда қалай көрінер екен, қызық.",
    "Зал аплодировал стоя минут десять. Заслуженно.",
    "Төлегеннің қоштасуы ең әсерлі тұсы болды.",
    "Took visiting friends. They talked about it all the way to the airport.",
    "Привезите в Караганду, пожалуйста! Голос уже отдали.",
    "Осындай қойылымдар көбейе берсін. Труппаға рақмет!",
  ],
  "the-seagull": [
    "Вода на сцене не трюк, а ещё один персонаж. Финал в полной тишине.",
    "Нинаның соңғы монологы үшін-ақ баруға болады.",
    "Front row gets a few splashes. Worth it.",
    { kind: "hidden", text: "Кому это понравилось, тот ничего не понимает и пусть сидит дома." },
    "Наконец-то «Чайка», на которой смеются. Чехов ведь писал комедию.",
    { kind: "test_viewer", text: "My first Chekhov on stage. Should I read the play before I go?" },
    "No need. Go in fresh and read it afterwards.",
  ],
  "the-cherry-orchard": [
    "Фирс в финале разбил мне сердце.",
    "Квартет тамаша ойнайды. Би кеші сахнасы ерекше ұнады.",
    {
      kind: "test_viewer",
      text: "Laughed for two hours, then cried at the sound of the axe. Going again.",
    },
    "Лопахин впервые показался мне самым несчастным из всех.",
  ],
  "kozy-korpesh": [
    "Қобыз үні мен көлеңке театры керемет үйлескен.",
    "Субтитры хорошо видно с любого ряда, не переживайте.",
    "Алматыға қашан келесіздер?",
  ],
  abai: [
    "Он жетінші қара сөзді бұлай естимін деп ойламаппын.",
    "Полтора часа тишины в зале. Вышли и ещё долго гуляли молча.",
  ],
  "aldar-kose": [
    "Балам есекті үйге алып кетейік деп қоймады 😄",
    "Дочке шесть, высидела весь час и просит ещё.",
    "The puppets are taller than the adults. Stay to meet them!",
  ],
  hamlet: [
    "Барабаны пробирают до костей. Три часа прошли незаметно.",
    "The ghost is only a beam of light, and it is terrifying.",
  ],
  "the-government-inspector": ["Немую сцену держат целую минуту, и зал не дышит."],
};
