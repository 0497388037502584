import type { Locator, Page } from "@playwright/test";

import { saveScreenshot } from "../save-screenshot";

type Role = Parameters<Page["getByRole"]>[0];

/** Lists measure their rows, and sheets slide in, on the frames after a change. */
const LAYOUT_DELAY_MS = 500;
const MAX_SCROLL_DISTANCE = 100_000;
const POLL_API_PATTERN = /:8000\/polls/;

/** Drives the app in the browser preview. */
export class AppPreview {
  constructor(
    readonly page: Page,
    private readonly dataSet: string,
  ) {}

  /** Loads `route` with new demo data. CONTRIBUTING.md lists the `options`. */
  async openRoute(route: string, options: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`${route}?${new URLSearchParams({ data: this.dataSet, ...options })}`);
    await this.page
      .getByRole("heading")
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: 60_000 });
  }

  /** Returns the last match of `name`, which belongs to the topmost screen or sheet. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name }).last();
  }

  async pressControl(role: Role, name: string | RegExp): Promise<void> {
    await this.getControl(role, name).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.pressControl("button", name);
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  /** Presses the button `name`, and picks a file with `content` in the picker that it opens. */
  async pickFile(name: string, fileName: string, content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.pressButton(name);
    await (await chooser).setFiles({ name: fileName, mimeType: "", buffer: Buffer.from(content) });
  }

  /** Presses the scrim above the open sheet. */
  async closeSheet(): Promise<void> {
    await this.page.mouse.click(20, 20);
    await this.page.getByRole("dialog").waitFor({ state: "detached" });
  }

  async closeShareSheet(): Promise<void> {
    await this.page.getByRole("dialog", { name: "Share sheet" }).press("Escape");
  }

  /** Picks `value` (`YYYY-MM-DD` or `HH:mm`) in the date or time field `label`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.pressButton(`${label},`);
    await this.fillField(label, value);
    await this.pressButton(/^OK$/);
  }

  async navigateBack(): Promise<void> {
    await this.page.getByLabel(/back/i).last().click();
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(160, 300);
    await this.page.mouse.wheel(0, distance);
  }

  async scrollToEnd(): Promise<void> {
    // A virtualized list knows its length only once its last rows are measured.
    await this.scrollBy(MAX_SCROLL_DISTANCE);
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.scrollBy(MAX_SCROLL_DISTANCE);
  }

  /** Fails every later request to the poll server. */
  async blockServer(): Promise<void> {
    await this.page.route(POLL_API_PATTERN, (route) => route.abort());
  }

  /** Leaves every later request to the poll server unanswered. */
  async stallServer(): Promise<void> {
    await this.page.route(POLL_API_PATTERN, () => undefined);
  }

  /** Answers every later change to a poll with status 422. */
  async refuseRequests(): Promise<void> {
    await this.page.route(POLL_API_PATTERN, (route, request) =>
      request.method() === "GET" ? route.continue() : route.fulfill({ status: 422 }),
    );
  }

  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await saveScreenshot(this.page, name);
  }
}
