import { z } from "zod";
import { staffRoles } from "../../db/schema/staff.ts";
import { emailSchema, timestampSchema } from "../../http/schemas.ts";

export const staffMemberInputSchema = z.object({
  email: emailSchema,
  name: z.string().trim().min(1).max(100),
  role: z.enum(staffRoles),
  isActive: z.boolean().default(true),
});

export type StaffMemberInput = z.output<typeof staffMemberInputSchema>;

export const staffMemberSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    role: z.enum(staffRoles),
    isActive: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "StaffMember" });
