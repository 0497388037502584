import type { MessageFormat } from "@squadsheet/domain";

export interface MessageLine {
  text: string;
  kind?: "heading" | "link";
  emoji?: string;
}

/** A chat message as paragraphs of lines, before a format is applied. */
export type Message = MessageLine[][];

function renderWhatsAppLine({ text, kind, emoji }: MessageLine): string {
  // WhatsApp has no escape character, so an asterisk in a name would pair with a bold mark.
  if (kind === "heading" && !text.includes("*")) return `*${text}*`;
  return emoji ? `${emoji} ${text}` : text;
}

export function renderMessage(message: Message, format: MessageFormat): string {
  const renderLine = (line: MessageLine): string =>
    format === "whatsapp" ? renderWhatsAppLine(line) : line.text;
  return message.map((paragraph) => paragraph.map(renderLine).join("\n")).join("\n\n");
}
