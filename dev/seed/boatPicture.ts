import sharp from 'sharp';

/** Draws a sailboat as a PNG, in place of a photograph. */
export function drawBoatPicture(hullColor: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6DB3EE"/><stop offset="1" stop-color="#FDEBD3"/></linearGradient>
    <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#3D8BC9"/><stop offset="1" stop-color="#17497F"/></linearGradient>
    <path d="M0 0h960v350H0z" fill="url(#sky)"/>
    <circle cx="790" cy="215" r="40" fill="#FFF7DB"/>
    <path d="M0 350V265q90-55 190 10t200 75zm620 0q130-75 220-40t120 5v35z" fill="#7D9C94"/>
    <path d="M0 348h960v192H0z" fill="url(#sea)"/>
    <path d="M478 120q-40 140-118 228h118z" fill="#FFFFFF"/>
    <path d="M490 135q92 100 100 215H490z" fill="#EEF2F7"/>
    <path d="M484 110v260" stroke="#475569" stroke-width="5"/>
    <path d="M340 366h278q-18 36-52 40H366z" fill="${hullColor}"/>
    <path d="M190 410h420M90 385h110m500 5h130" stroke="#FFFFFF" stroke-opacity=".6" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
