export const pollQueryKeys = {
  votes: (pollId: string) => ["polls", pollId, "votes"] as const,
};
