import { z } from "zod";

/** A record's own id. It is part of storage keys and routes, so it is limited to UUID characters. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** An RFC 3339 instant, with `Z` or a UTC offset. */
export const timestampSchema = z.iso.datetime({ offset: true });
