/** What the browser's camera sees during a survey: a room with an access point on its wall. */
const ROOM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
  <path d="M0 0h400v300H0z" fill="#ECE6DB"/>
  <path d="M0 0l60 30v180L0 262z" fill="#DAD2C3"/>
  <path d="M0 0h400v30H60z" fill="#F7F4EE"/>
  <path d="M0 262l60-52h340v90H0z" fill="#BE9468"/>
  <path d="M60 206h340v5H60zM0 256l60-50v5L0 263z" fill="#FFF"/>
  <path d="M120 211l-70 89M180 211l-35 89M240 211v89M300 211l35 89M360 211l40 51" stroke="#A87F55"/>
  <path d="M262 62h104v92H262z" fill="#BFE3F2"/>
  <path d="M262 154v-24q26-22 52-6t52-8v38z" fill="#8FBF8A"/>
  <path d="M262 62h104v92H262zM314 62v92" fill="none" stroke="#FFF" stroke-width="5"/>
  <ellipse cx="190" cy="262" rx="120" ry="20" fill="#E4D9C4"/>
  <g fill="#3F6C7D"><rect x="104" y="160" width="136" height="54" rx="10"/>
    <rect x="92" y="184" width="160" height="46" rx="9"/></g>
  <g fill="#4F8395"><rect x="110" y="192" width="61" height="20" rx="5"/>
    <rect x="173" y="192" width="61" height="20" rx="5"/></g>
  <path d="M104 230v9M240 230v9" stroke="#4A3826" stroke-width="5"/>
  <rect x="116" y="170" width="26" height="23" rx="5" fill="#E7B94F"/>
  <path d="M352 204h28l-4 30h-20z" fill="#B8643F"/>
  <path d="M366 204q-30-14-22-44q20 12 22 44q-8-38 4-58q10 26-4 58q8-30 26-34q0 28-26 34" fill="#4E8A57"/>
  <circle cx="172" cy="78" r="17" fill="#FFF" stroke="#CFC8BA"/>
  <circle cx="172" cy="78" r="6" fill="none" stroke="#2CCBF0" stroke-width="2"/>
</svg>`;

export const ROOM_PICTURE_URI = `data:image/svg+xml,${encodeURIComponent(ROOM_SVG)}`;
