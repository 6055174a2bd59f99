import type { Page } from '@playwright/test';

/** Waits until the reminder `id` is scheduled, and moves the clock to its trigger. */
export async function fireReminder(page: Page, id: string) {
  await page.waitForFunction((pendingId) => previewServices.scheduler.pending.has(pendingId), id);
  await page.evaluate((pendingId) => {
    const { triggerTimestampMs } = previewServices.scheduler.pending.get(pendingId)!;
    previewServices.clock.setNow(new Date(triggerTimestampMs).toISOString());
  }, id);
}
