import type { ShareAdapter } from "../../src/adapters/types";

export class FakeShare implements ShareAdapter {
  readonly sharedTexts: string[] = [];

  shareText = async (text: string) => {
    this.sharedTexts.push(text);
  };
}
