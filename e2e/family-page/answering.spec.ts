import { VOTES_ROUTE } from "../fixtures/family";
import { expect, test } from "../fixtures/test";

test("shows the team, the match and every player without a login", async ({ openPoll, page }) => {
  await openPoll();

  await expect(page.getByText("U12 A")).toBeVisible();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("vs Rivals FC");
  await expect(page.getByRole("time")).toHaveText(/^Saturday \d+ \w+, 10:30$/);
  await expect(page.getByRole("listitem")).toHaveCount(12);
});

test("acceptance check 3: tapping #7 and Available reaches the coach", async ({
  openPoll,
  page,
}) => {
  const coach = await openPoll();

  await page.getByRole("button", { name: "7 Mateo R." }).tap();
  await page.getByRole("button", { name: "Available", exact: true }).tap();

  await expect(page.getByText("Saved: Mateo R. is available.")).toBeVisible();
  expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "available" });
});

test("acceptance check 4: tapping Not available changes the answer", async ({
  openPoll,
  family,
  page,
}) => {
  const coach = await openPoll();
  await family.saveAnswer("Mateo R.", "available");

  await page.getByRole("button", { name: "Not available" }).tap();

  await expect(page.getByText("Saved: Mateo R. is not available.")).toBeVisible();
  await expect(page.getByRole("button", { pressed: true })).toHaveText("Not available");
  expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "unavailable" });
});

test("shows the answer buttons of the last tapped player only", async ({ openPoll, family }) => {
  await openPoll();

  await family.tapPlayer("Noah B.");
  await family.tapPlayer("Ivy T.");

  await expect(family.getAnswerButton("Ivy T.", "available")).toBeVisible();
  await expect(family.getAnswerButton("Noah B.", "available")).toBeHidden();
});

test("scrolls to the confirmation from the end of a long roster", async ({ openPoll, family }) => {
  await openPoll({
    labels: Array.from({ length: 100 }, (_, index) => `#${index} Player ${index}`),
  });

  await family.saveAnswer("Player 99", "available");

  await expect(family.getStatus("Player 99")).toBeInViewport({ ratio: 1 });
});

test("does not show an answer given from another browser", async ({ openPoll, page }) => {
  const coach = await openPoll();
  const textBeforeVote = await page.getByRole("main").innerText();

  await coach.postVote("#7 Mateo R.", "available");
  await page.reload();

  expect(await page.getByRole("main").innerText()).toBe(textBeforeVote);
});

test("confirms nothing while the server has not responded", async ({ openPoll, family, page }) => {
  await openPoll();
  await page.route(VOTES_ROUTE, () => {});

  await family.tapAnswer("Mateo R.", "available");

  await expect(family.getStatus("Mateo R.")).toContainText("Saving…");
  await expect(page.getByRole("button", { pressed: true })).toHaveCount(0);
});

test("sends one vote for a double tap", async ({ openPoll, family, page }) => {
  await openPoll();
  await family.tapPlayer("Noah B.");

  await family.getAnswerButton("Noah B.", "available").dblclick({ delay: 100 });

  await expect(family.getStatus("Noah B.")).toContainText("Saved: Noah B. is available.");
  expect((await page.requests()).filter((request) => request.method() === "POST")).toHaveLength(1);
});

test("saves a failed answer on retry", async ({ openPoll, family, page, context }) => {
  const coach = await openPoll();
  await context.setOffline(true);
  await family.tapAnswer("Mateo R.", "unavailable");
  await expect(family.getStatus("Mateo R.")).toContainText("Your answer was not saved.");
  await context.setOffline(false);

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByText("Saved: Mateo R. is not available.")).toBeVisible();
  expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "unavailable" });
});

test("scrolls the retry button into view on a short screen", async ({ openPoll, family, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openPoll();
  await page.route(VOTES_ROUTE, (route) => route.abort());

  await family.tapAnswer("Mateo R.", "available");

  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await expect(family.getCard("Mateo R.")).toBeInViewport({ ratio: 1 });
});

for (const status of [429, 503]) {
  test(`keeps the saved answer when a change gets ${status}`, async ({
    openPoll,
    family,
    page,
  }) => {
    await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    await page.route(VOTES_ROUTE, (route) => route.fulfill({ status }));

    await family.tapAnswer("Mateo R.", "unavailable");

    await expect(family.getStatus("Mateo R.")).toContainText("Your answer was not saved.");
    await expect(page.getByRole("button", { pressed: true })).toHaveText("Available");
  });
}

test("offers a retry when the request times out after 10 s", async ({ openPoll, family, page }) => {
  await page.clock.install();
  await openPoll();
  await page.route(VOTES_ROUTE, () => {});
  await family.tapAnswer("Mateo R.", "available");

  await page.clock.fastForward(10_000);

  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
});
