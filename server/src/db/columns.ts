import { customType, datetime } from "drizzle-orm/mysql-core";
import type { LocalizedText } from "../lib/locale.ts";

// Every string column names its character set, because a server's default may be utf8mb3.
const BINARY = "character set utf8mb4 collate utf8mb4_bin";
const CASE_INSENSITIVE = "character set utf8mb4 collate utf8mb4_unicode_ci";

export const idColumn = customType<{ data: string }>({ dataType: () => `varchar(36) ${BINARY}` });

/** A string compared byte by byte: keys, codes, hashes and e-mail addresses. */
export const keyColumn = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({ dataType: ({ length }) => `varchar(${length}) ${BINARY}` });

/** Text that people write, searched without regard to case. */
export const textColumn = customType<{ data: string }>({
  dataType: () => `text ${CASE_INSENSITIVE}`,
});

export const blobColumn = customType<{ data: Buffer }>({ dataType: () => "mediumblob" });

/** JSON stored as text, because MySQL and MariaDB return their JSON types differently. */
export const jsonColumn = customType<{ data: unknown; driverData: string }>({
  dataType: () => `mediumtext ${CASE_INSENSITIVE}`,
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (value) => JSON.parse(value),
});

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builders. */
export const localizedTextColumn = () => jsonColumn().$type<LocalizedText>();

/** A UTC instant with millisecond precision. */
export const instantColumn = () => datetime({ fsp: 3 });
