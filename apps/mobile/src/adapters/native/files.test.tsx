import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deleteCachedFiles, nativeFiles } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BACKUP_FILE = { name: "backup.json", mimeType: "application/json", text: '{"name":"Zoë"}' };

/** Returns the cached copy that the picker makes. */
function mockPickedFile(text) {
  const file = new File(Paths.cache, "DocumentPicker", "4f2a.csv");
  getDocumentAsync.mockImplementation(async () => {
    file.create({ intermediates: true });
    file.write(text);
    return { canceled: false, assets: [{ name: "roster.csv", uri: file.uri }] };
  });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteCachedFiles();
});

describe("pickFile", () => {
  test("resolves to null when the picker is dismissed", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFiles.pickFile()).toBeNull();
  });

  test("reports the original name and the size of the copy", async () => {
    mockPickedFile("Zoë");

    expect(await nativeFiles.pickFile()).toMatchObject({ name: "roster.csv", byteCount: 4 });
  });

  test("reads the file's bytes", async () => {
    mockPickedFile("Zoë");
    const pickedFile = await nativeFiles.pickFile();

    expect([...(await pickedFile.readBytes())]).toEqual([0x5a, 0x6f, 0xc3, 0xab]);
  });

  test("deletes the copy after reading it", async () => {
    const cachedCopy = mockPickedFile("Zoë");
    const pickedFile = await nativeFiles.pickFile();

    await pickedFile.readBytes();

    expect(cachedCopy.exists).toBe(false);
  });
});

describe("shareFile", () => {
  test("shares a file with the given name and MIME type", async () => {
    await nativeFiles.shareFile(BACKUP_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
      mimeType: "application/json",
    });
  });

  test("keeps the text readable after the sheet closes", async () => {
    await nativeFiles.shareFile(BACKUP_FILE);

    expect(await getSharedFile().text()).toBe('{"name":"Zoë"}');
  });

  test("deletes the previously shared file", async () => {
    await nativeFiles.shareFile(BACKUP_FILE);
    const previousFile = getSharedFile();

    await nativeFiles.shareFile({ name: "rotation.csv", mimeType: "text/csv", text: "Player" });

    expect(previousFile.exists).toBe(false);
  });
});

describe("deleteCachedFiles", () => {
  test("deletes picked and shared files", async () => {
    const cachedCopy = mockPickedFile("Zoë");
    await nativeFiles.pickFile();
    await nativeFiles.shareFile(BACKUP_FILE);

    deleteCachedFiles();

    expect([cachedCopy.exists, getSharedFile().exists]).toEqual([false, false]);
  });

  test("logs a failed deletion instead of throwing", async () => {
    await nativeFiles.shareFile(BACKUP_FILE);
    const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(Directory.prototype, "delete").mockImplementation(() => {
      throw new Error("EACCES");
    });

    deleteCachedFiles();

    expect(warnSpy).toHaveBeenCalledWith(
      expect.stringContaining("SharedFiles"),
      new Error("EACCES"),
    );
  });
});
