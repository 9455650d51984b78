import type { AvatarId } from '@pipit/domain/types/watch';

export const AVATAR_SVGS: Record<AvatarId, string> = {
  fox: `<svg viewBox="0 0 64 64">
<circle cx="32" cy="32" r="32" fill="#FFE9D6"/>
<path d="M14 30l1-16 14 8zM50 30l-1-16-14 8z" fill="#E4712F" stroke="#E4712F" stroke-width="3" stroke-linejoin="round"/>
<path d="M10 38c2-12 10-19 22-19s20 7 22 19c-4 9-13 14-22 14s-18-5-22-14z" fill="#F68E45"/>
<path d="M10 38c10-2 18 1 22 6 4-5 12-8 22-6-4 9-13 14-22 14s-18-5-22-14z" fill="#fff"/>
<circle cx="24" cy="35" r="2.4" fill="#2A2140"/>
<circle cx="40" cy="35" r="2.4" fill="#2A2140"/>
<ellipse cx="32" cy="44" rx="3" ry="2.3" fill="#2A2140"/>
</svg>`,
  bear: `<svg viewBox="0 0 64 64">
<circle cx="32" cy="32" r="32" fill="#DCEBFF"/>
<circle cx="17" cy="20" r="7" fill="#A9744F"/>
<circle cx="47" cy="20" r="7" fill="#A9744F"/>
<circle cx="17" cy="20" r="3.5" fill="#F2D3B5"/>
<circle cx="47" cy="20" r="3.5" fill="#F2D3B5"/>
<ellipse cx="32" cy="36" rx="20" ry="18" fill="#BC8660"/>
<ellipse cx="32" cy="43" rx="8.5" ry="7" fill="#F8E4CF"/>
<circle cx="24" cy="35" r="2.4" fill="#2A2140"/>
<circle cx="40" cy="35" r="2.4" fill="#2A2140"/>
<ellipse cx="32" cy="41" rx="3" ry="2.2" fill="#2A2140"/>
<path d="M28 45c2 2 4 1 4-1 0 2 2 3 4 1" fill="none" stroke="#2A2140" stroke-width="1.4" stroke-linecap="round"/>
</svg>`,
  rabbit: `<svg viewBox="0 0 64 64">
<circle cx="32" cy="32" r="32" fill="#E4D6FA"/>
<rect x="19" y="6" width="10" height="26" rx="5" fill="#fff"/>
<rect x="35" y="6" width="10" height="26" rx="5" fill="#fff"/>
<path d="M24 12v10M40 12v10" stroke="#FFB5C9" stroke-width="4" stroke-linecap="round"/>
<ellipse cx="32" cy="39" rx="18" ry="16" fill="#fff"/>
<circle cx="24" cy="35" r="2.4" fill="#2A2140"/>
<circle cx="40" cy="35" r="2.4" fill="#2A2140"/>
<circle cx="20" cy="42" r="3" fill="#FFD3DF"/>
<circle cx="44" cy="42" r="3" fill="#FFD3DF"/>
<ellipse cx="32" cy="41.5" rx="2.4" ry="1.8" fill="#E8638B"/>
<path d="M28 45c2 2 4 1 4-1 0 2 2 3 4 1" fill="none" stroke="#2A2140" stroke-width="1.4" stroke-linecap="round"/>
</svg>`,
  koala: `<svg viewBox="0 0 64 64">
<circle cx="32" cy="32" r="32" fill="#D3F2E4"/>
<circle cx="14" cy="25" r="9" fill="#97A0B8"/>
<circle cx="50" cy="25" r="9" fill="#97A0B8"/>
<circle cx="14" cy="26" r="5" fill="#FFD3DF"/>
<circle cx="50" cy="26" r="5" fill="#FFD3DF"/>
<ellipse cx="32" cy="36" rx="19" ry="17" fill="#B2BACD"/>
<circle cx="24" cy="35" r="2.4" fill="#2A2140"/>
<circle cx="40" cy="35" r="2.4" fill="#2A2140"/>
<rect x="28" y="34" width="8" height="11" rx="4" fill="#2A2140"/>
</svg>`,
};
