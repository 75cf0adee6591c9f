const LEFT_HALF = `
<path fill="#F59E0B" d="M498 190C330 198 206 322 206 494V604L268 610C400 540 488 390 498 190ZM206 634L266 642C296 690 312 740 316 786H206Z"/>
<path fill="none" stroke="#FFF3DF" stroke-width="30" stroke-linecap="round" d="M512 742V640C512 570 478 536 440 540C398 545 388 600 422 616C444 626 462 606 452 590"/>`;

/** The app's icon in flat colours. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" aria-hidden="true">
<path fill="#2A0B30" d="M0 0H1024V1024H0Z"/>
<path fill="#FFE3B3" opacity=".2" d="M512 220L676 786H348Z"/>
${LEFT_HALF}
<g transform="matrix(-1 0 0 1 1024 0)">${LEFT_HALF}</g>
<path fill="#FFF3DF" d="M512 440L542 486L512 532L482 486Z"/>
<rect fill="#F59E0B" x="176" y="806" width="672" height="36" rx="18"/>
</svg>`;
