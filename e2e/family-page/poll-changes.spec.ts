import { expect, test } from "../fixtures/test";

test("acceptance check 6: a closed poll disables every button and rejects votes", async ({
  openPoll,
  family,
  page,
}) => {
  const coach = await openPoll();
  await family.saveAnswer("Mateo R.", "available");
  await coach.closePoll();

  await page.reload();

  await expect(page.getByText("Replies closed")).toBeVisible();
  await expect(page.getByText("You answered Available")).toBeVisible();
  await expect(family.getAnswerButton("Mateo R.", "unavailable")).toBeDisabled();
  await expect(page.getByRole("button", { disabled: false })).toHaveCount(0);
  await expect(coach.postVote("#7 Mateo R.", "unavailable")).rejects.toThrow("returned 409");
});

test("says that an answer was too late when the poll closed after loading", async ({
  openPoll,
  family,
  page,
}) => {
  const coach = await openPoll();
  await family.saveAnswer("Mateo R.", "available");
  await coach.closePoll();

  await family.tapAnswer("Mateo R.", "unavailable");

  await expect(page.getByText("Replies closed")).toBeInViewport();
  await expect(family.getStatus("Mateo R.")).toHaveText(
    "Your answer was not saved. It arrived too late. Tell the coach directly.",
  );
  await expect(page.getByRole("button", { disabled: false })).toHaveCount(0);
  expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "available" });
});

test("explains an answer for a player who was removed after loading", async ({
  openPoll,
  family,
  page,
}) => {
  const coach = await openPoll();
  await coach.removePlayer("#7 Mateo R.");

  await family.tapAnswer("Mateo R.", "available");

  await expect(page.getByText("Mateo R. is no longer listed for this match.")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveCount(11);
});

test("explains an answer to a poll that was deleted after loading", async ({
  openPoll,
  family,
  page,
}) => {
  const coach = await openPoll();
  await coach.deletePoll();

  await family.tapAnswer("Mateo R.", "available");

  await expect(page.getByRole("heading")).toHaveText(["This link is not active"]);
});

test("explains an unknown link", async ({ page, server }) => {
  const response = await page.goto(`${server.url}/p/${"a".repeat(22)}`);

  expect(response.status()).toBe(404);
  await expect(page.getByRole("heading")).toHaveText("This link is not active");
});

test.describe("on regaining focus", () => {
  test("shows that the poll has closed", async ({ openPoll, family, page }) => {
    const coach = await openPoll();
    await family.tapPlayer("Mateo R.");
    await coach.closePoll();

    await family.refocusPage();

    await expect(page.getByText("Replies closed")).toBeVisible();
    await expect(page.getByRole("button", { disabled: false })).toHaveCount(0);
  });

  test("lets an added player answer and keeps the earlier answer", async ({
    openPoll,
    family,
    page,
  }) => {
    const coach = await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    await coach.updatePoll({ labels: [...coach.match.labels, "#20 Lucía R."] });

    await family.refocusPage();
    await family.saveAnswer("Lucía R.", "unavailable");

    await expect(page.getByText("Saved: Mateo R. is available.")).toBeVisible();
    expect(await coach.getAnswersByLabel()).toEqual({
      "#7 Mateo R.": "available",
      "#20 Lucía R.": "unavailable",
    });
  });

  test("shows a new kick-off and asks to confirm the answer", async ({
    openPoll,
    family,
    page,
  }) => {
    const coach = await openPoll();
    await family.saveAnswer("Mateo R.", "available");
    await coach.moveKickoff("16:00");

    await family.refocusPage();

    await expect(page.getByRole("time")).toContainText("16:00");
    await expect(page.getByText("The match has been rescheduled.")).toBeVisible();
  });

  test("does not download the page again when the details are the same", async ({
    openPoll,
    family,
    page,
  }) => {
    const coach = await openPoll();
    await coach.closePoll();

    await family.refocusPage();
    await family.waitForText("closed");

    expect((await page.requests()).filter((request) => request.url() === coach.link)).toHaveLength(
      1,
    );
  });

  test("stays usable when the refresh fails", async ({ openPoll, family, page }) => {
    const coach = await openPoll();
    await page.route("**/polls/*", (route) => route.fulfill({ status: 503 }));

    await family.refocusPage();
    await family.saveAnswer("Mateo R.", "available");

    expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "available" });
  });
});
