import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTES } from '../constants/themes';
import { getLaunchOptions } from './chromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const { line, card, text } = PALETTES.dark;
const GRADIENT = `radial-gradient(circle at 50% 30%, ${line}, ${card})`;

/** `emblemScale` is the emblem's share of the width. Android masks an adaptive icon to 61%. */
const IMAGES = [
  { name: 'icon', size: 1024, emblemScale: 0.74, color: text, background: GRADIENT },
  { name: 'logo', size: 216, emblemScale: 0.74, color: text, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, emblemScale: 0.54, color: text, background: 'none' },
  { name: 'notification-icon', size: 96, emblemScale: 0.96, color: 'white', background: 'none' },
];

async function renderImage(page, { name, size, emblemScale, color, background }) {
  const emblem = readFileSync(path.join(IMAGE_DIRECTORY, 'emblem.svg'), 'utf8');
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
      svg { width: ${emblemScale * 100}vw; color: ${color}; }
    </style>${emblem}`);
  await page.screenshot({ path: path.join(IMAGE_DIRECTORY, `${name}.png`), omitBackground: true });
}

async function buildImages() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) await renderImage(page, image);
  await browser.close();
}

buildImages();
