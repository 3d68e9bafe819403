import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const { CHROMIUM_PATH, PATH = '' } = process.env;

const onPath = () =>
  PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

// With neither, Playwright looks for the one that it downloads.
export const launchOptions = { executablePath: CHROMIUM_PATH || onPath() };

export const launchChromium = () => chromium.launch(launchOptions);
