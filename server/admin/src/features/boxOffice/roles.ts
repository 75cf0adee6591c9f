import type { StaffRole } from "../../api/session.ts";

export const boxOfficeRoles: StaffRole[] = ["admin", "box_office"];
export const orderReaderRoles: StaffRole[] = [...boxOfficeRoles, "support"];
