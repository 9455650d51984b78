export const ILLUSTRATION_SVGS = {
  alerts: `<svg viewBox="0 0 220 184">
<circle cx="110" cy="92" r="80" fill="#E8638B" opacity=".12"/>
<circle cx="26" cy="46" r="5" fill="#FFD166"/>
<circle cx="198" cy="132" r="6" fill="#A5BFFA"/>
<path d="M192 30v14M185 37h14" stroke="#FFB5C9" stroke-width="4" stroke-linecap="round"/>
<circle cx="108" cy="136" r="13" fill="#F0A020"/>
<circle cx="108" cy="40" r="7" fill="#F0A020"/>
<path d="M66 128c10-12 10-24 10-46a32 35 0 0 1 64 0c0 22 0 34 10 46z" fill="#FFD166" stroke="#FFD166" stroke-width="10" stroke-linejoin="round"/>
<path d="M88 90c3 5 9 5 12 0M116 90c3 5 9 5 12 0M103 106c3 3 7 3 10 0" fill="none" stroke="#2A2140" stroke-width="3" stroke-linecap="round"/>
<circle cx="152" cy="58" r="18" fill="#3BB48E"/>
<path d="M144 58l6 6 10-12" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`,
  geofences: `<svg viewBox="0 0 220 184">
<circle cx="110" cy="92" r="80" fill="#E8638B" opacity=".12"/>
<circle cx="26" cy="46" r="5" fill="#FFD166"/>
<circle cx="198" cy="132" r="6" fill="#A5BFFA"/>
<path d="M192 30v14M185 37h14" stroke="#FFB5C9" stroke-width="4" stroke-linecap="round"/>
<ellipse cx="110" cy="124" rx="78" ry="30" fill="#C9EBD9" stroke="#3BB48E" stroke-width="3" stroke-dasharray="7 8" stroke-linecap="round"/>
<g transform="translate(156 110) scale(1)">
<rect x="-2.5" y="-6" width="5" height="20" rx="2.5" fill="#B98A6A"/>
<circle cy="-18" r="17" fill="#5CC9A7"/>
<circle cx="-5" cy="-23" r="7" fill="#fff" opacity=".18"/>
</g>
<g transform="translate(66 76) scale(1.25)">
<rect x="38" y="-22" width="9" height="18" rx="2" fill="#C93A78"/>
<rect y="0" width="58" height="44" rx="4" fill="#FFF8F0"/>
<path d="M-6 3L29-26 64 3z" fill="#E8638B" stroke="#E8638B" stroke-width="6" stroke-linejoin="round"/>
<path d="M10 44V24a7 7 0 0 1 14 0v20z" fill="#7C9EF5"/>
<rect x="33" y="17" width="16" height="14" rx="3" fill="#FFD166"/>
</g>
</svg>`,
  messages: `<svg viewBox="0 0 220 184">
<circle cx="110" cy="92" r="80" fill="#E8638B" opacity=".12"/>
<circle cx="26" cy="46" r="5" fill="#FFD166"/>
<circle cx="198" cy="132" r="6" fill="#A5BFFA"/>
<path d="M192 30v14M185 37h14" stroke="#FFB5C9" stroke-width="4" stroke-linecap="round"/>
<path d="M62 40h62a22 22 0 0 1 0 48H44V62a22 22 0 0 1 18-22z" fill="#7C9EF5" stroke="#7C9EF5" stroke-width="6" stroke-linejoin="round"/>
<path d="M66 60v8M78 54v20M90 58v12M102 51v26M114 57v14M126 61v6" stroke="#fff" stroke-width="5" stroke-linecap="round"/>
<path d="M112 102h42a22 22 0 0 1 20 22v22h-62a22 22 0 0 1 0-44z" fill="#D6407F" stroke="#D6407F" stroke-width="6" stroke-linejoin="round"/>
<path d="M134 137c-20-12-14-26-6-25 3 0 5 2 6 4 1-2 3-4 6-4 8-1 14 13-6 25z" fill="#fff"/>
</svg>`,
  track: `<svg viewBox="0 0 220 184">
<circle cx="110" cy="92" r="80" fill="#E8638B" opacity=".12"/>
<circle cx="26" cy="46" r="5" fill="#FFD166"/>
<circle cx="198" cy="132" r="6" fill="#A5BFFA"/>
<path d="M192 30v14M185 37h14" stroke="#FFB5C9" stroke-width="4" stroke-linecap="round"/>
<g stroke-linejoin="round" stroke-width="6">
<path d="M46 70l42-12v80l-42 12z" fill="#C9EBD9" stroke="#C9EBD9"/>
<path d="M132 70l42-12v80l-42 12z" fill="#C9EBD9" stroke="#C9EBD9"/>
<path d="M90 58l40 12v80l-40-12z" fill="#A6DFC3" stroke="#A6DFC3"/>
</g>
<path d="M60 128c16-34 34 0 52-8s14-16 26-18" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-dasharray=".1 11"/>
<g transform="translate(116 36) scale(.56)">
<path d="M50 4c-3-5-1-10 3-11 0 4 2 6 4 8 1-4 5-6 9-5-3 3-4 6-4 10z" fill="#D6407F"/>
<path d="M50 112C41 97 10 78 10 44a40 42 0 0 1 80 0c0 34-31 53-40 68z" fill="#D6407F"/>
<path d="M86 33l19 9-17 10z" fill="#FFC247" stroke="#FFC247" stroke-width="3" stroke-linejoin="round"/>
<path d="M21 48h36c0 13-8 22-18 22s-18-9-18-22z" fill="#FFB5C9" stroke="#FFB5C9" stroke-width="3" stroke-linejoin="round" transform="rotate(14 39 56)"/>
<circle cx="68" cy="33" r="5.5" fill="#2A2140"/>
<circle cx="69.8" cy="31.2" r="1.7" fill="#fff"/>
</g>
</svg>`,
  watches: `<svg viewBox="0 0 220 184">
<circle cx="110" cy="92" r="80" fill="#E8638B" opacity=".12"/>
<circle cx="26" cy="46" r="5" fill="#FFD166"/>
<circle cx="198" cy="132" r="6" fill="#A5BFFA"/>
<path d="M192 30v14M185 37h14" stroke="#FFB5C9" stroke-width="4" stroke-linecap="round"/>
<g transform="rotate(-10 110 92)">
<rect x="86" y="14" width="48" height="156" rx="18" fill="#A5BFFA"/>
<rect x="148" y="68" width="12" height="20" rx="5" fill="#FFC247"/>
<rect x="148" y="96" width="12" height="20" rx="5" fill="#E8638B"/>
<rect x="66" y="43" width="88" height="98" rx="28" fill="#5B7FE5"/>
<rect x="75" y="52" width="70" height="80" rx="20" fill="#fff"/>
<g transform="translate(86 68) scale(.46)">
<path d="M50 4c-3-5-1-10 3-11 0 4 2 6 4 8 1-4 5-6 9-5-3 3-4 6-4 10z" fill="#D6407F"/>
<path d="M50 112C41 97 10 78 10 44a40 42 0 0 1 80 0c0 34-31 53-40 68z" fill="#D6407F"/>
<path d="M86 33l19 9-17 10z" fill="#FFC247" stroke="#FFC247" stroke-width="3" stroke-linejoin="round"/>
<path d="M21 48h36c0 13-8 22-18 22s-18-9-18-22z" fill="#FFB5C9" stroke="#FFB5C9" stroke-width="3" stroke-linejoin="round" transform="rotate(14 39 56)"/>
<circle cx="68" cy="33" r="5.5" fill="#2A2140"/>
<circle cx="69.8" cy="31.2" r="1.7" fill="#fff"/>
</g>
</g>
</svg>`,
};

export type IllustrationName = keyof typeof ILLUSTRATION_SVGS;
