import type { Page } from '@playwright/test';

declare function reportSpeech(text: string): Promise<void>;

/** Headless Chromium has no voices, so this stands in for them beneath the real speech adapter. */
export async function recordSpeech(page: Page, spoken: string[]) {
  await page.exposeFunction('reportSpeech', (text: string) => spoken.push(text));
  await page.addInitScript(() => {
    let unfinished = 0;
    Object.defineProperty(speechSynthesis, 'speaking', { get: () => unfinished > 0 });
    speechSynthesis.speak = async (utterance) => {
      unfinished += 1;
      utterance.dispatchEvent(new Event('start'));
      await reportSpeech(utterance.text);
      unfinished -= 1;
      utterance.dispatchEvent(new Event('end'));
    };
  });
}
