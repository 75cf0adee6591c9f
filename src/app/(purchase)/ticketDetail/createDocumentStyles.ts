import { lightColors as colors } from "@/constants/colors";

/** Base64 TrueType files that cover Kazakh and the tenge sign. */
export type DocumentFonts = { regular: string; bold: string; serif: string };

function renderFontFace(family: string, weight: number, base64: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * Sizes follow the page's width, because iOS and Android lay it out at different pixel widths.
 * A title of four lines still fits on one A4 page.
 */
export function createDocumentStyles(fonts: DocumentFonts): string {
  return `
${renderFontFace("Onest", 400, fonts.regular)}
${renderFontFace("Onest", 700, fonts.bold)}
${renderFontFace("Lora", 700, fonts.serif)}
@page { margin: 0; }
html { font-size: 1.7vw; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; padding: 3.5rem 7rem; font-family: Onest, sans-serif; line-height: 1.35; color: ${colors.text}; overflow-wrap: anywhere; }
main { overflow: hidden; border: 0.1rem solid ${colors.borderStrong}; border-radius: 1.5rem; }
header, section, footer { padding: 1.5rem 2.5rem; }
header { padding-top: 2rem; background: linear-gradient(${colors.gradientStart}, ${colors.brandTint}); }
.brand, .columns, .seat, footer { display: flex; justify-content: space-between; gap: 2rem; }
.brand { align-items: baseline; color: ${colors.onBrand}; }
.brand b { font-size: 1.5rem; }
.title { margin: 1.5rem 0 0.4rem; font: 700 2.8rem/1.15 Lora, serif; }
.facts { font-size: 1.1rem; color: ${colors.onBrand}; }
.caption, .note { color: ${colors.textSecondary}; }
.value, .price { font-size: 1.35rem; font-weight: 700; }
.columns > div, .seat > div { flex: 1; }
.seat > div:first-child { flex: 0 0 calc(50% - 1rem); }
.seat { border-top: 0.1rem solid ${colors.border}; border-bottom: 0.15rem dashed ${colors.borderStrong}; }
.seat .value { font-size: 2.3rem; line-height: 1.2; }
.scan { padding-top: 1rem; text-align: center; }
.scan svg { display: block; width: 22rem; height: 22rem; margin: 0 auto; }
.scan .note { max-width: 28rem; margin: 0.8rem auto 0; }
.code { font-size: 1.7rem; font-weight: 700; letter-spacing: 0.25rem; }
footer { align-items: baseline; border-top: 0.1rem solid ${colors.border}; }
.price { color: ${colors.price}; }
`;
}
