import type { HallImportIssue } from "../../../api/generated/types.gen.ts";

const en = {
  file: "Seating plan file",
  drop: "Drop the seating plan here",
  formats:
    "CSV or XLSX with a line per seat or per row, or a pretix JSON plan. Up to 10,000 seats and 5 MB.",
  limits: "Up to 10,000 seats and 5 MB",
  choose: "Choose a file",
  chooseAnother: "Choose another file",
  encoding: "Text encoding",
  mappingTitle: "What each column holds",
  column: "Column %{number}",
  needsMapping: "Tell us what the columns hold",
  failed: "Nothing was imported. Correct the file and choose it again.",
  atLine: "Line %{line}: %{text}",
  atLines: "Lines %{firstLine} and %{line}: %{text}",
  issues: {
    file_too_large:
      "The file is too large. The limit is 5 MB; remove any sheets and cells that aren't part of the plan.",
    unreadable_file:
      "The file can't be read. Save it as CSV, XLSX or pretix JSON, and check for unclosed quotes.",
    invalid_plan: "This isn't a valid pretix plan: %{value} is missing or wrong.",
    no_seats: "The file has no seats.",
    too_many_seats: "The plan has more than 10,000 seats.",
    missing_column: "Choose the column that holds “%{field}”.",
    missing_value: "“%{field}” is empty.",
    value_too_long: "“%{field}” is longer than 64 characters: %{value}…",
    corrupt_text:
      "“%{value}” has lost letters. Choose another text encoding (Excel usually saves in Windows-1251), or save the file as XLSX.",
    formula_error: "“%{field}” holds the formula error %{value}.",
    invalid_seat: "“%{value}” isn't a seat. Write it like 12, 8a or 1-20.",
    invalid_number: "“%{field}” needs a number, not “%{value}”.",
    invalid_flag: "“%{field}” needs yes or no, not “%{value}”.",
    duplicate_seat: "%{section}, row %{row}, seat %{label} occurs twice.",
    overlapping_seats: "%{section}, row %{row}, seat %{label} has the coordinates of another seat.",
    coordinates_out_of_range: "Some seats are too far from the rest. Check the coordinates.",
  } satisfies Record<HallImportIssue["code"], string>,
};

const ru: typeof en = {
  file: "Файл со схемой зала",
  drop: "Перетащите сюда схему зала",
  formats:
    "CSV или XLSX со строкой на место или на ряд либо схема pretix в JSON. До 10 000 мест и 5 МБ.",
  limits: "До 10 000 мест и 5 МБ",
  choose: "Выбрать файл",
  chooseAnother: "Выбрать другой файл",
  encoding: "Кодировка",
  mappingTitle: "Что в каком столбце",
  column: "Столбец %{number}",
  needsMapping: "Укажите, что в каком столбце",
  failed: "Схема не загружена. Исправьте файл и выберите его снова.",
  atLine: "Строка %{line}: %{text}",
  atLines: "Строки %{firstLine} и %{line}: %{text}",
  issues: {
    file_too_large:
      "Файл слишком большой. Предел — 5 МБ; уберите листы и ячейки, не относящиеся к схеме.",
    unreadable_file:
      "Файл не читается. Сохраните его как CSV, XLSX или JSON из pretix и проверьте, закрыты ли кавычки.",
    invalid_plan: "Это не схема pretix: поле %{value} отсутствует или заполнено неверно.",
    no_seats: "В файле нет ни одного места.",
    too_many_seats: "В схеме больше 10 000 мест.",
    missing_column: "Выберите столбец для поля «%{field}».",
    missing_value: "Не заполнено поле «%{field}».",
    value_too_long: "Поле «%{field}» длиннее 64 символов: %{value}…",
    corrupt_text:
      "В «%{value}» потеряны буквы. Выберите другую кодировку (Excel обычно сохраняет в Windows-1251) или сохраните файл как XLSX.",
    formula_error: "В поле «%{field}» ошибка формулы %{value}.",
    invalid_seat: "«%{value}» не похоже на место. Пишите так: 12, 8а или 1-20.",
    invalid_number: "В поле «%{field}» нужно число, а не «%{value}».",
    invalid_flag: "В поле «%{field}» нужно «да» или «нет», а не «%{value}».",
    duplicate_seat: "%{section}, ряд %{row}, место %{label} встречается дважды.",
    overlapping_seats:
      "%{section}, ряд %{row}, место %{label} совпадает по координатам с другим местом.",
    coordinates_out_of_range: "Некоторые места слишком далеко от остальных. Проверьте координаты.",
  },
};

export const importMessages = { ru, en };
