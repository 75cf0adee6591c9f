import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { createTicketDocument } from "./createTicketDocument";

const fonts = { regular: "UkVH", bold: "Qk9MRA==", serif: "U0VSSUY=" };

it("escapes markup in every text that staff can edit", async () => {
  const text = `<img src=x> & "Co"`;
  const [ticket] = createTickets({
    show: { title: text },
    performance: { venueName: text, venueAddress: text, hallName: text, cityId: text },
    ticket: { section: text, row: text, label: text },
  });

  const { html } = await createTicketDocument(ticket, "en", fonts);

  expect(html).not.toContain("<img");
  expect(html).toContain("&#60;img src=x&#62; &#38; &#34;Co&#34;");
});

it("embeds the fonts and the QR code, and references no file or address", async () => {
  const { html } = await createTicketDocument(createTickets()[0], "kk", fonts);

  expect(html).toContain("<svg");
  expect(html.match(/url\(data:font/g)).toHaveLength(3);
  expect(html).not.toMatch(/url\((?!data:)|\b(src|href)=/);
});

it("prints the venue's time", async () => {
  const performance = { cityId: "bishkek", startsAt: "2027-03-06T19:00:00+06:00" };

  const { html } = await createTicketDocument(createTickets({ performance })[0], "en", fonts);

  expect(html).toMatch(/6 March 2027.*Saturday, 19:00.*Bishkek time/);
});
