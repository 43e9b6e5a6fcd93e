/** A swan-neck street lamp with its beam, on a 48 × 48 grid. The app and the icon generator both draw it. */
export function buildBrandMarkSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none">
    <path d="M26.5 23.5h9L41 40H21z" fill="${color}" fill-opacity="0.25"/>
    <path d="M14 39V15.5a8.5 8.5 0 0 1 17 0M10.5 39h7" stroke="${color}" stroke-width="3" stroke-linecap="round"/>
    <path d="M24.5 21a6.5 6.5 0 0 1 13 0z" fill="${color}" stroke="${color}" stroke-width="1.5" stroke-linejoin="round"/>
    <path d="M28 23.5a3 3 0 0 0 6 0z" fill="${color}"/>
  </svg>`;
}
