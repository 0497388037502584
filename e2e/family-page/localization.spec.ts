import { expect, test } from "../fixtures/test";

// Europe/Madrid changes its clocks on the last Sundays of March and October.
const CLOCK_CHANGES = [
  { month: "03", monthName: "March", offset: "+02:00" },
  { month: "10", monthName: "October", offset: "+01:00" },
];

function getLastSunday(year, month) {
  const lastDay = new Date(Date.UTC(year, Number(month), 0));
  return lastDay.getUTCDate() - lastDay.getUTCDay();
}

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const { month, monthName, offset } of CLOCK_CHANGES) {
      test(`10:00 in Madrid on the last Sunday of ${monthName} reads 10:00`, async ({
        openPoll,
        page,
      }) => {
        const now = new Date();
        const year = now.getUTCFullYear() + (now.getUTCMonth() + 1 < Number(month) ? 0 : 1);
        const day = getLastSunday(year, month);

        await openPoll({ startsAt: `${year}-${month}-${day}T10:00:00${offset}` });

        await expect(page.getByRole("time")).toHaveText(`Sunday ${day} ${monthName}, 10:00`);
      });
    }
  });
}

const CONFIRMATIONS = {
  "es-MX": "Guardado: Mateo R. está disponible.",
  "it-IT": "Salvato: Mateo R. è disponibile.",
  "fr-CA": "Enregistré : Mateo R. est disponible.",
  "de-AT": "Gespeichert: Mateo R. ist dabei.",
  "pt-BR": "Guardado: Mateo R. está disponível.",
};

for (const [locale, confirmation] of Object.entries(CONFIRMATIONS)) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test("confirms an answer in the browser's language", async ({ openPoll, family }) => {
      await openPoll();

      await family.tapAnswer("Mateo R.", "available");

      await expect(family.getStatus("Mateo R.")).toContainText(confirmation);
    });
  });
}
