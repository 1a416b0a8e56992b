import type { Category } from '@kitwarden/contract/categories';
import { escape } from 'es-toolkit';
import sharp from 'sharp';
import type { SampleItem } from './sample-accounts';

/** On a canvas of 300 by 200, within the central square that a thumbnail shows. */
const DRAWINGS: Partial<Record<Category, string>> = {
  camera: `<path d="M122 68l9-20h42l9 20z"/><rect x="90" y="59" width="18" height="9" rx="2"/>
    <rect x="78" y="66" width="144" height="86" rx="14"/><rect x="78" y="72" width="28" height="80" rx="13" fill="#34363b"/>
    <circle cx="154" cy="110" r="38" fill="#0e0f11" stroke="#55585f" stroke-width="3"/>
    <circle cx="154" cy="110" r="27" fill="#1c3350" stroke="#c8372d" stroke-width="1.5"/>
    <circle cx="154" cy="110" r="13" fill="#0a1320"/><circle cx="144" cy="100" r="5" fill="#fff" opacity=".6"/>`,
  lens: `<rect x="128" y="150" width="44" height="16" rx="3"/><rect x="117" y="44" width="66" height="110" rx="7" fill="#f1eee6"/>
    <rect x="111" y="32" width="78" height="18" rx="4"/><path d="M117 56h66" stroke="#c8372d" stroke-width="2.5"/>
    <path d="M116 66h68v32h-68zM116 112h68v16h-68z"/><path d="M119 82h64" stroke="#45484e" stroke-width="28" stroke-dasharray="1.5 3"/>`,
  drone: `<path d="M92 84l58 20 58-20M98 126l52-20 52 20" fill="none" stroke="#4a4e55" stroke-width="8" stroke-linecap="round"/>
    <path d="M104 88l12 4" stroke="#f87a0c" stroke-width="9"/><rect x="128" y="82" width="44" height="40" rx="13" fill="#5f646c"/>
    <path d="M66 76h52M182 76h52M72 118h52M176 118h52" stroke="#222428" stroke-width="3" stroke-linecap="round"/>
    <rect x="138" y="114" width="24" height="22" rx="6"/><circle cx="150" cy="125" r="6" fill="#3c6ea5"/>`,
  audio: `<g transform="rotate(-32 150 100)"><rect x="68" y="91" width="90" height="18" rx="3"/>
    <rect x="128" y="82" width="104" height="36" rx="18" fill="#3b3d43"/><circle cx="104" cy="100" r="3.5" fill="#d9b44a"/></g>`,
  lighting: `<rect x="138" y="154" width="24" height="12" rx="2"/><rect x="124" y="86" width="52" height="70" rx="9"/>
    <rect x="134" y="122" width="32" height="20" rx="5" fill="#8c2229"/><circle cx="150" cy="68" r="35"/>
    <circle cx="150" cy="68" r="26" fill="#fffbe8"/><circle cx="150" cy="68" r="14" fill="none" stroke="#e4dcb8" stroke-width="2"/>`,
};

function renderSvg(
  width: number,
  height: number,
  content: string,
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg), { density: 360 }).jpeg().toBuffer();
}

export function drawPhoto(
  category: Category,
  background: string,
): Promise<Buffer> {
  return renderSvg(
    300,
    200,
    `<rect width="300" height="200" fill="${background}"/><g fill="#222428">${DRAWINGS[category]}</g>`,
  );
}

export function drawInvoice({
  manufacturer,
  model,
  serials,
  price,
  currency,
}: SampleItem['fields']): Promise<Buffer> {
  const lines = [
    'SAMPLE INVOICE',
    `${manufacturer} ${model}`,
    `S/N ${serials[0]}`,
    `${price} ${currency}`,
  ];
  const texts = lines.map(
    (line, index) =>
      `<text x="20" y="${40 + index * 22}">${escape(line)}</text>`,
  );
  return renderSvg(
    210,
    297,
    `<rect width="210" height="297" fill="#fff"/><g font-family="sans-serif" font-size="11">${texts.join('')}</g>`,
  );
}
