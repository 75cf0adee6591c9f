// Each pattern matches a whole lower-case word in which "ё" is written "е". The list holds only
// words with no innocent meaning: general-purpose lists reject "Идиот", "колебался" and "bastard".

const RUSSIAN_PREFIX = "(?:а|вы|до|за|на|не|ни|о|от|пере|по|при|про|у|(?:в|из|от|под|раз|с)[ъь])?";

const kazakhPatterns = [
  "[қк]ота[қкғ].*",
  "сі(?:гейін|гем|гіл|гіп|гіс|кт).*",
  "амыңды.*",
  "қаншы[қғ].*",
];

const russianPatterns = [
  `${RUSSIAN_PREFIX}ху[еийюя].*`,
  `${RUSSIAN_PREFIX}еб(?:[иу]|ет(?:е|ся)?|ок|(?:а[лнтш]|еш|и[сщ]|л[аиоя]|ну|у[тч]|ыв).*)?`,
  "долб[ао]еб.*",
  ".*пизд.*",
  "бля(?:[дт].*)?",
  "(?:муда[кч]|мудил|пид[ао]р|г[ао]ндон|залуп|шлюх|сучар|черножоп).*",
  "сук[аи]",
];

const englishPatterns = [
  ".*fuck.*",
  "(?:bull)?shit(?:s|ty|heads?)?",
  "bitch(?:es)?",
  "(?:asshole|cunt|faggot|nigg(?:a|er))s?",
];

export const profanityPatterns = [...kazakhPatterns, ...russianPatterns, ...englishPatterns];
