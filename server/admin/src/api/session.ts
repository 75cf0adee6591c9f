export const staffRoles = ["admin", "box_office", "support", "scanner"] as const;
export type StaffRole = (typeof staffRoles)[number];

export type StaffSession = {
  token: string;
  staffMember: { id: string; email: string; name: string; role: StaffRole };
};

const STORAGE_KEY = "sahna.staff.session";

export function getSession(): StaffSession | null {
  const storedSession = localStorage.getItem(STORAGE_KEY);
  return storedSession ? (JSON.parse(storedSession) as StaffSession) : null;
}

export function saveSession(session: StaffSession): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function clearSession(): void {
  localStorage.removeItem(STORAGE_KEY);
}
