import { getEffectiveAnswer, hasDeclined, hasReplyConflict } from "./replies";

const coach = { answer: "available", updatedAt: "2027-01-05T12:00:00Z" };
const earlierDecline = { answer: "unavailable", updatedAt: "2027-01-05T11:00:00Z" };
const laterDecline = { answer: "unavailable", updatedAt: "2027-01-05T13:00:00Z" };

test("prefers the coach's reply to a later family answer", () => {
  expect(getEffectiveAnswer({ coach, family: laterDecline })).toBe("available");
});

test("flags a later family answer that disagrees", () => {
  expect(hasReplyConflict({ coach, family: laterDecline })).toBe(true);
});

test("does not flag the family answer that the coach overrode", () => {
  expect(hasReplyConflict({ coach, family: earlierDecline })).toBe(false);
});

test("does not flag a withdrawn family answer", () => {
  expect(hasReplyConflict({ coach, family: { ...laterDecline, answer: "none" } })).toBe(false);
});

test("counts a family's decline after the coach's reply as a decline", () => {
  expect(hasDeclined({ coach, family: laterDecline })).toBe(true);
});
