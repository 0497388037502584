import { once } from "node:events";
import { createServer } from "node:http";

import { buildPollLink, createPollClient } from "@squadsheet/poll-client";
import { Server as SocketServer } from "socket.io";

import { subscribeToEvents } from "./socket-harness";

// A stub server produces the failures that the real one cannot be told to.

const OWNER = { pollId: "a".repeat(22), ownerSecret: "ab".repeat(32) };

let httpServer;
let socketServer;
let client;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  httpServer = createServer();
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  client = createPollClient(`http://127.0.0.1:${httpServer.address().port}`);
});

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

describe("a request", () => {
  test("times out after 10 s without a response", async () => {
    const request = client.getVotes(OWNER);
    await once(httpServer, "request");

    jest.advanceTimersByTime(10_000);

    await expect(request).rejects.toMatchObject({
      code: "unreachable",
      message: "timeout of 10000ms exceeded",
    });
  });

  test("accepts a response just within 10 s", async () => {
    const request = client.getVotes(OWNER);
    const [, response] = await once(httpServer, "request");

    jest.advanceTimersByTime(9_999);
    response.end("[]");

    expect(await request).toEqual([]);
  });

  test("is unreachable when the connection is reset", async () => {
    httpServer.on("request", (request) => request.socket.destroy());

    await expect(client.getVotes(OWNER)).rejects.toMatchObject({
      name: "PollRequestError",
      code: "unreachable",
    });
  });

  test.each([
    [404, '{"code":"poll_not_found"}', "notFound"],
    [404, "<html>404 Not Found</html>", "unreachable"],
    [404, '{"message":"no route"}', "unreachable"],
    [413, "Content Too Large", "refused"],
    [429, '{"code":"rate_limit_exceeded"}', "unreachable"],
    [502, "", "serverError"],
  ])("answered with %i %s has the code %s", async (status, body, code) => {
    httpServer.on("request", (_, response) => response.writeHead(status).end(body));

    await expect(client.getVotes(OWNER)).rejects.toMatchObject({ code });
  });
});

describe("the socket", () => {
  const OTHER_OWNER = { ...OWNER, pollId: "b".repeat(22) };
  let isJoinAccepted;

  beforeEach(() => {
    isJoinAccepted = jest.fn(() => true);
    socketServer = new SocketServer(httpServer, { transports: ["websocket"] });
    socketServer.on("connection", (socket) =>
      socket.on("join", (_, acknowledge) => acknowledge({ ok: isJoinAccepted() })),
    );
  });

  afterEach(() => socketServer.engine.close());

  test("is shared by all polls", async () => {
    await Promise.all(
      [OWNER, OTHER_OWNER].map((owner) => subscribeToEvents(client, owner).waitFor("joined")),
    );

    expect(socketServer.engine.clientsCount).toBe(1);
  });

  test("closes with the last subscription", async () => {
    const events = subscribeToEvents(client, OWNER);
    await events.waitFor("joined");
    const [socket] = socketServer.sockets.sockets.values();

    events.unsubscribe();

    const [reason] = await once(socket, "disconnect");
    expect(reason).toBe("client namespace disconnect");
  });

  test("opens again for a later subscription", async () => {
    const firstEvents = subscribeToEvents(client, OWNER);
    await firstEvents.waitFor("joined");
    firstEvents.unsubscribe();

    const events = subscribeToEvents(client, OTHER_OWNER);
    await events.waitFor("joined");

    expect(events.names).toEqual(["joined"]);
  });

  test("joins again after the server ends the connection", async () => {
    const events = subscribeToEvents(client, OWNER);
    await events.waitFor("joined");

    socketServer.disconnectSockets();
    await events.waitFor("disconnected");
    jest.advanceTimersByTime(5_000);
    await events.waitFor("joined");

    expect(events.names).toEqual(["joined", "disconnected", "joined"]);
  });

  test("retries a refused join", async () => {
    isJoinAccepted.mockReturnValueOnce(false);
    const events = subscribeToEvents(client, OWNER);
    // Acknowledgements are ordered, so the refusal arrives before this one.
    await subscribeToEvents(client, OTHER_OWNER).waitFor("joined");

    jest.advanceTimersByTime(5_000);
    await events.waitFor("joined");

    expect(isJoinAccepted).toHaveBeenCalledTimes(3);
  });
});

test.each(["https://polls.example", "https://polls.example/"])(
  "builds the link for the base URL %s",
  (baseUrl) => {
    expect(buildPollLink(baseUrl, "a1B2")).toBe("https://polls.example/p/a1B2");
  },
);
