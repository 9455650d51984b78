export const LOGO_SVG = `<svg viewBox="0 -10 110 126">
<path d="M50 4c-3-5-1-10 3-11 0 4 2 6 4 8 1-4 5-6 9-5-3 3-4 6-4 10z" fill="#D6407F"/>
<path d="M50 112C41 97 10 78 10 44a40 42 0 0 1 80 0c0 34-31 53-40 68z" fill="#D6407F"/>
<path d="M86 33l19 9-17 10z" fill="#FFC247" stroke="#FFC247" stroke-width="3" stroke-linejoin="round"/>
<path d="M21 48h36c0 13-8 22-18 22s-18-9-18-22z" fill="#FFB5C9" stroke="#FFB5C9" stroke-width="3" stroke-linejoin="round" transform="rotate(14 39 56)"/>
<circle cx="68" cy="33" r="5.5" fill="#2A2140"/>
<circle cx="69.8" cy="31.2" r="1.7" fill="#fff"/>
</svg>`;

export const WELCOME_SVG = `<svg viewBox="0 0 390 440">
<defs>
<linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
<stop offset="0" stop-color="#DCE9FF"/>
<stop offset=".65" stop-color="#FFE3EC"/>
</linearGradient>
</defs>
<rect width="390" height="440" fill="url(#sky)"/>
<circle cx="66" cy="128" r="42" fill="#FFE5A0" opacity=".5"/>
<circle cx="66" cy="128" r="28" fill="#FFD166"/>
<path transform="translate(62 138) scale(1.15)" d="M12 24a12 12 0 0 1 2-23.8 17 17 0 0 1 32 3A10.5 10.5 0 0 1 48 24z" fill="#fff"/>
<path transform="translate(290 98) scale(1)" d="M12 24a12 12 0 0 1 2-23.8 17 17 0 0 1 32 3A10.5 10.5 0 0 1 48 24z" fill="#fff"/>
<path d="M0 268c60-40 120-26 180-14s130-50 210-28v216H0z" fill="#C9EBD9"/>
<g transform="translate(276 186)">
<path d="M44-22v-22" stroke="#8A7F9E" stroke-width="2" stroke-linecap="round"/>
<path d="M45-44l15 5-15 5z" fill="#E8638B"/>
<rect y="12" width="88" height="40" rx="3" fill="#FFE5A0"/>
<rect x="-4" y="6" width="96" height="9" rx="4" fill="#7C9EF5"/>
<rect x="28" y="-4" width="32" height="56" fill="#FFF8F0"/>
<path d="M24-3l20-18 20 18z" fill="#5B7FE5" stroke="#5B7FE5" stroke-width="4" stroke-linejoin="round"/>
<circle cx="44" cy="11" r="6" fill="#FFD166"/>
<path d="M37 52V36a7 7 0 0 1 14 0v16z" fill="#E8638B"/>
<rect x="8" y="24" width="12" height="13" rx="2" fill="#fff"/>
<rect x="68" y="24" width="12" height="13" rx="2" fill="#fff"/>
</g>
<g transform="translate(256 238) scale(.7)">
<rect x="-2.5" y="-6" width="5" height="20" rx="2.5" fill="#B98A6A"/>
<circle cy="-18" r="17" fill="#7FD0AE"/>
<circle cx="-5" cy="-23" r="7" fill="#fff" opacity=".18"/>
</g>
<path d="M0 296c90-34 170 6 250 4s100-20 140-14v154H0z" fill="#A6DFC3"/>
<path d="M313 238c-4 26-66 26-64 54 1 20 34 28-8 48-50 24-170 40-200 100h190c10-40 110-58 96-106-8-28-50-32-46-48 4-14 48-20 46-48z" fill="#FFF6E8"/>
<path d="M319 244c-10 22-58 24-54 46 4 20 46 34 8 60-12 8-26 14-40 20" fill="none" stroke="#E8638B" stroke-width="4" stroke-linecap="round" stroke-dasharray=".1 11"/>
<g transform="translate(26 262)">
<rect x="38" y="-22" width="9" height="18" rx="2" fill="#C93A78"/>
<rect y="0" width="58" height="44" rx="4" fill="#FFF8F0"/>
<path d="M-6 3L29-26 64 3z" fill="#E8638B" stroke="#E8638B" stroke-width="6" stroke-linejoin="round"/>
<path d="M10 44V24a7 7 0 0 1 14 0v20z" fill="#7C9EF5"/>
<rect x="33" y="17" width="16" height="14" rx="3" fill="#FFD166"/>
</g>
<g transform="translate(108 292) scale(.85)">
<rect x="-2.5" y="-6" width="5" height="20" rx="2.5" fill="#B98A6A"/>
<circle cy="-18" r="17" fill="#5CC9A7"/>
<circle cx="-5" cy="-23" r="7" fill="#fff" opacity=".18"/>
</g>
<g transform="translate(360 350) scale(1.5)">
<rect x="-2.5" y="-6" width="5" height="20" rx="2.5" fill="#B98A6A"/>
<circle cy="-18" r="17" fill="#5CC9A7"/>
<circle cx="-5" cy="-23" r="7" fill="#fff" opacity=".18"/>
</g>
<g transform="translate(22 372) scale(1.2)">
<rect x="-2.5" y="-6" width="5" height="20" rx="2.5" fill="#B98A6A"/>
<circle cy="-18" r="17" fill="#7FD0AE"/>
<circle cx="-5" cy="-23" r="7" fill="#fff" opacity=".18"/>
</g>
<ellipse cx="186" cy="398" rx="44" ry="7" fill="#EBDCC6"/>
<g stroke-linecap="round" stroke-linejoin="round">
<rect x="146" y="284" width="34" height="50" rx="14" fill="#5B7FE5"/>
<rect x="141" y="306" width="14" height="22" rx="6" fill="#7C9EF5"/>
<path d="M178 346l-3 22-9 20M196 346l6 20 1 24" fill="none" stroke="#3D4A86" stroke-width="15"/>
<path d="M161 391l13 3M200 394h15" stroke="#E8638B" stroke-width="11"/>
<path d="M202 292l20-6 9-22" fill="none" stroke="#D9976C" stroke-width="11"/>
<circle cx="233" cy="258" r="8" fill="#D9976C"/>
<path d="M200 293l11-4" stroke="#FFC247" stroke-width="16"/>
<path d="M169 294c0-10 8-15 19-15s19 5 19 15l3 50c0 4-3 6-6 6h-33c-4 0-6-2-6-6z" fill="#FFC247"/>
<path d="M176 283c5 10 4 26-8 34" fill="none" stroke="#5B7FE5" stroke-width="6"/>
<path d="M174 302l-4 20 5 16" fill="none" stroke="#D9976C" stroke-width="11"/>
<path d="M175 295l-2 11" stroke="#F5B030" stroke-width="16"/>
<g transform="rotate(22 227 273)">
<rect x="218" y="269" width="18" height="9" rx="3" fill="#C93A78"/>
<rect x="220" y="266" width="14" height="15" rx="4.5" fill="#D6407F"/>
<rect x="222.5" y="268.5" width="9" height="10" rx="2.5" fill="#fff"/>
</g>
<circle cx="161" cy="227" r="13" fill="#3A2A3F"/>
<circle cx="212" cy="224" r="13" fill="#3A2A3F"/>
<circle cx="187" cy="249" r="31" fill="#3A2A3F"/>
<circle cx="161" cy="259" r="6" fill="#D9976C"/>
<path d="M162 254c14-1 27-7 33-17 4 8 11 13 20 15 2 19-10 31-26 31s-27-11-27-29z" fill="#E3A67C"/>
<circle cx="182" cy="259" r="2.8" fill="#2A2140"/>
<circle cx="203" cy="258" r="2.8" fill="#2A2140"/>
<circle cx="174" cy="267" r="4.5" fill="#EE8584" opacity=".7"/>
<circle cx="208" cy="266" r="3.8" fill="#EE8584" opacity=".7"/>
<path d="M186 268c3 6 11 6 13 0z" fill="#fff" stroke="#fff" stroke-width="1.5"/>
</g>
<circle cx="188" cy="150" r="58" fill="#fff" opacity=".3"/>
<circle cx="188" cy="150" r="44" fill="#fff" opacity=".45"/>
<g transform="translate(153 120) scale(.7)">
<path d="M50 4c-3-5-1-10 3-11 0 4 2 6 4 8 1-4 5-6 9-5-3 3-4 6-4 10z" fill="#D6407F"/>
<path d="M50 112C41 97 10 78 10 44a40 42 0 0 1 80 0c0 34-31 53-40 68z" fill="#D6407F"/>
<path d="M86 33l19 9-17 10z" fill="#FFC247" stroke="#FFC247" stroke-width="3" stroke-linejoin="round"/>
<path d="M21 48h36c0 13-8 22-18 22s-18-9-18-22z" fill="#FFB5C9" stroke="#FFB5C9" stroke-width="3" stroke-linejoin="round" transform="rotate(14 39 56)"/>
<circle cx="68" cy="33" r="5.5" fill="#2A2140"/>
<circle cx="69.8" cy="31.2" r="1.7" fill="#fff"/>
</g>
</svg>`;
