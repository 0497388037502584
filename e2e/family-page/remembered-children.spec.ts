import { VOTES_ROUTE } from "../fixtures/family";
import { expect, test } from "../fixtures/test";

test("shows this browser's answer after a reload", async ({ openPoll, family, page }) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "unavailable");

  await page.reload();

  await expect(page.getByText("Saved: Mateo R. is not available.")).toBeVisible();
});

test("answers the team's next poll in one tap", async ({ openPoll, family, page }) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "unavailable");
  const coach = await openPoll({ matchLabel: "at Northgate United" });

  await page.getByRole("button", { name: "Available", exact: true }).tap();

  await expect(page.getByText("Saved: Mateo R. is available.")).toBeVisible();
  expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "available" });
});

test("gives each sibling an unanswered card in the next poll", async ({
  openPoll,
  family,
  page,
}) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "available");
  await family.saveAnswer("Leo V.", "unavailable");

  await openPoll();

  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Can Mateo R. play?",
    "Can Leo V. play?",
    "Answer for another player",
  ]);
  await expect(page.getByRole("listitem")).toHaveCount(10);
  await expect(page.getByRole("button", { pressed: true })).toHaveCount(0);
});

test("distinguishes players of the same name by shirt number", async ({
  openPoll,
  family,
  page,
}) => {
  const labels = ["#0 Sam H.", "#9 Sam H."];
  await openPoll({ labels });
  await family.tapAnswer("9 Sam H.", "available");
  await family.waitForText("saved_available", "Sam H.");

  await openPoll({ labels });

  await expect(page.getByRole("listitem")).toHaveText(["0 Sam H."]);
});

test("does not remember a child for another team", async ({ openPoll, family, page }) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "available");

  await openPoll({ teamName: "U14 B" });

  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Tap your child"]);
});

test("ignores a corrupt stored vote", async ({ openPoll, family, page }) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "available");
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => localStorage.setItem(key, "{")),
  );

  await page.reload();

  await expect(family.getAnswerButton("Mateo R.", "available")).toHaveAttribute(
    "aria-pressed",
    "false",
  );
});

const STORAGE_FAILURES = {
  "accessing localStorage throws": () => {
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Access is denied", "SecurityError");
      },
    });
  },
  "localStorage is full": () => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Quota exceeded", "QuotaExceededError");
    };
  },
};

for (const [failure, breakStorage] of Object.entries(STORAGE_FAILURES)) {
  test(`saves and withdraws an answer when ${failure}`, async ({ openPoll, family, page }) => {
    await page.addInitScript(breakStorage);
    const coach = await openPoll();

    await family.saveAnswer("Mateo R.", "available");
    await family.tapNotMyChild("Mateo R.");

    await expect(page.getByText("Your answer for Mateo R. was removed.")).toBeVisible();
    expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "none" });
  });
}

test.describe("Not my child", () => {
  test("withdraws this browser's answer for that child only", async ({
    openPoll,
    family,
    page,
  }) => {
    const coach = await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    await family.saveAnswer("Ivy T.", "available");

    await family.tapNotMyChild("Mateo R.");

    await expect(page.getByText("Your answer for Mateo R. was removed.")).toBeVisible();
    expect(await coach.getAnswersByLabel()).toEqual({
      "#7 Mateo R.": "none",
      "#8 Ivy T.": "available",
    });
  });

  test("forgets the child", async ({ openPoll, family, page }) => {
    await openPoll();
    await family.saveAnswer("Mateo R.", "available");

    await family.tapNotMyChild("Mateo R.");
    await family.waitForText("withdrawn", "Mateo R.");
    await page.reload();

    await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Tap your child"]);
  });

  test("keeps a later answer from another browser", async ({ openPoll, family, page }) => {
    const coach = await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    await coach.postVote("#7 Mateo R.", "available");

    await family.tapNotMyChild("Mateo R.");

    await expect(
      page.getByText("Someone answered after you, so their answer stays."),
    ).toBeVisible();
    await expect(family.getCard("Mateo R.")).toBeHidden();
    expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "available" });
  });

  test("withdraws nothing when this browser has not answered", async ({
    openPoll,
    family,
    page,
  }) => {
    await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    const coach = await openPoll();
    await coach.postVote("#7 Mateo R.", "unavailable");

    await family.tapNotMyChild("Mateo R.");

    await expect(page.getByText("Mateo R. is back in the list.")).toBeVisible();
    expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "unavailable" });
  });

  test("withdraws on retry after a failure", async ({ openPoll, family, page }) => {
    const coach = await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    await page.route(VOTES_ROUTE, (route) => route.abort(), { times: 1 });
    await family.tapNotMyChild("Mateo R.");
    await expect(family.getStatus("Mateo R.")).toContainText("Your answer was not removed.");

    await page.getByRole("button", { name: "Try again" }).click();

    await expect(page.getByText("Your answer for Mateo R. was removed.")).toBeVisible();
    expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "none" });
  });
});
