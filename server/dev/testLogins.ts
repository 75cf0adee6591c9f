import type { StaffRole } from "../src/db/schema/staff.ts";

// Sign-in codes for these addresses arrive in the development inbox.

export const testViewer = {
  userId: "0b5f6c1e-7a41-4d2b-9c63-a19e41000001",
  email: "aigerim@example.kz",
  displayName: "Aigerim",
};

export const testStaff: { id: string; email: string; name: string; role: StaffRole }[] = [
  { id: "staff-admin", email: "admin@example.kz", name: "Сауле", role: "admin" },
  { id: "staff-box-office", email: "boxoffice@example.kz", name: "Марат", role: "box_office" },
  { id: "staff-support", email: "support@example.kz", name: "Динара", role: "support" },
  { id: "staff-scanner", email: "scanner@example.kz", name: "Тимур", role: "scanner" },
];

export function getTestStaffId(role: StaffRole): string {
  const staffMember = testStaff.find((candidate) => candidate.role === role);
  if (!staffMember) throw new Error(`No test staff member: role=${role}`);
  return staffMember.id;
}
