import { Share } from "react-native";

import { nativeShare } from "./share";

const shareSpy = jest.spyOn(Share, "share");

describe("nativeShare", () => {
  test("shares the text as the message, because Android ignores a url", async () => {
    shareSpy.mockResolvedValue({ action: Share.sharedAction });

    await nativeShare.shareText("Reply here:\nhttps://polls.example.com/p/1");

    expect(shareSpy).toHaveBeenCalledWith({
      message: "Reply here:\nhttps://polls.example.com/p/1",
    });
  });

  test("resolves when the sheet is dismissed", async () => {
    shareSpy.mockResolvedValue({ action: Share.dismissedAction });

    await expect(nativeShare.shareText("Call-up")).resolves.toBeUndefined();
  });

  test("rejects when the sheet fails to open", async () => {
    shareSpy.mockRejectedValue(new Error("No activity"));

    await expect(nativeShare.shareText("Call-up")).rejects.toThrow("No activity");
  });
});
