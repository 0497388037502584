import { Card, Text } from "@squadsheet/ui";
import type { ReactElement } from "react";

interface NoteCardProps {
  title: string;
  note: string | undefined;
}

/** Renders nothing without a note. */
export function NoteCard({ title, note }: NoteCardProps): ReactElement | null {
  if (!note) return null;
  return (
    <Card gap={4}>
      <Text variant="label">{title}</Text>
      <Text>{note}</Text>
    </Card>
  );
}
