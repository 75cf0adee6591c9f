import addressParser from "nodemailer/lib/addressparser";
import type { Config } from "../../config.ts";

export type Organiser = { name: string; bin?: string; address?: string; email?: string };

export function getOrganiser(config: Config): Organiser {
  const [sender] = addressParser(config.MAIL_FROM, { flatten: true });
  return {
    name: config.ORGANISER_NAME,
    bin: config.ORGANISER_BIN,
    address: config.ORGANISER_ADDRESS,
    email: config.ORGANISER_EMAIL ?? sender?.address,
  };
}
