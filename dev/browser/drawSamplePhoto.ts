const WIDTH = 1200;
const HEIGHT = 900;

const SCENE = `
<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 400 300">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#7EC4F2"/><stop offset="1" stop-color="#FFE3B0"/>
  </linearGradient>
  <path d="M0 0h400v300H0z" fill="#E9DFD0"/>
  <path d="M40 28h320v160H40z" fill="url(#sky)"/>
  <circle cx="296" cy="78" r="40" fill="#FFF3C4" opacity=".5"/>
  <circle cx="296" cy="78" r="22" fill="#FFFBE6"/>
  <path d="M40 188v-52h34v-26h30v44h24v-62h38v70h30v-34h36v40h44v-24h38v18h46v26z" fill="#8FA9C4"/>
  <path d="M40 28h320v160H40zM147 28v160M253 28v160" fill="none" stroke="#4A5268" stroke-width="6"/>
  <path d="M0 226h400v74H0z" fill="#B98B5E"/>
  <path d="M150 226h210l-70 74H20z" fill="#FFE9B8" opacity=".45"/>
  <path d="M96 160h104v66H96zM142 226h12v14h-12zM122 238h52v6h-52z" fill="#2B3248"/>
  <path d="M101 165h94v54h-94z" fill="#3F6F9E"/>
  <path d="M300 214h32l-5 36h-22z" fill="#F4F0E8"/>
  <path d="M316 214q-30-14-24-44q22 12 24 44q-4-40 10-56q10 30-10 56q12-26 30-26q-6 24-30 26" fill="#4C9468"/>
</svg>`;

/** Returns a JPEG of a sunlit desk, as a data URL. */
export async function drawSamplePhoto(): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(SCENE)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
