/** Generates the icons, the splash image and the alarm sound in assets/. */
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { PROJECT_DIRECTORY } from "../../dev/expoCli.js";
import { launchChromium } from "../screenshots/chromium.js";
import { buildAlarmSound } from "./alarmSound.js";
import { drawImage, IMAGES } from "./images.js";

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets");

// An Android resource name allows no hyphen.
await writeFile(path.join(OUTPUT_DIRECTORY, "arrival_alarm.wav"), buildAlarmSound());

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(`<body style="margin: 0; overflow: hidden">${drawImage(image)}</body>`);
    // The App Store rejects an icon with an alpha channel.
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: !image.backgroundColor,
    });
  }
} finally {
  await browser.close();
}
