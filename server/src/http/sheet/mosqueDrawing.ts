import {html} from './html';

/** A Malay mosque's tiered roof, its porch and its minaret. */
export const MOSQUE_DRAWING = html`<svg
  viewBox="0 0 240 150"
  aria-hidden="true">
  <path opacity=".08" d="M0 150Q70 116 140 128T240 118V150Z" />
  <g opacity=".3">
    <path d="M109 34V20h-2l3-10 3 10h-2v14Z" />
    <path d="M110 30Q102 48 86 56h48Q118 48 110 30Z" />
    <path d="M97 58h26v5H97ZM95 65Q86 78 68 84h84Q134 78 125 65Z" />
    <path d="M82 86h56v5H82ZM80 93Q68 108 44 115h132Q152 108 140 93Z" />
    <path
      d="M58 117h104v33h-12v-15a8 8 0 0 0-16 0v15h-13v-16a11 11 0 0 0-22 0v16H86v-15a8 8 0 0 0-16 0v15H58Z" />
    <path d="M202 34Q199 50 190 56h24Q205 50 202 34ZM195 58h14v16h-14Z" />
    <path d="M190 76h24v4h-24ZM195 82h14l2 68h-18Z" />
  </g>
  <g opacity=".85">
    <path d="M54 30a13 13 0 1 0 13 19 11 11 0 0 1-13-19Z" />
    <circle cx="28" cy="78" r="1.2" />
    <circle cx="152" cy="30" r="1.4" />
    <circle cx="172" cy="62" r="1" />
  </g>
</svg>`;
