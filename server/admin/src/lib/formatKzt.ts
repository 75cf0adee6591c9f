const NO_BREAK_SPACE = "\u00A0";
const integerFormat = new Intl.NumberFormat("ru", { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatKzt(amountKzt: number): string {
  return `${formatInteger(amountKzt)}${NO_BREAK_SPACE}₸`;
}
