import { Box, Typography } from "@mui/material";
import type { ReactElement } from "react";
import {
  BooleanInput,
  CreateBase,
  RadioButtonGroupInput,
  required,
  TextInput,
  useRecordContext,
  useTranslate,
} from "react-admin";
import type { StaffMember } from "../../api/generated/types.gen.ts";
import { staffRoles } from "../../api/session.ts";
import { EditPage } from "../../components/EditPage.tsx";
import { FieldRow } from "../../components/FieldRow.tsx";
import { FormPage } from "../../components/FormPage.tsx";
import { Section } from "../../components/Section.tsx";

const defaultValues = { role: "scanner", isActive: true };

function RoleInput(): ReactElement {
  const translate = useTranslate();
  return (
    <RadioButtonGroupInput
      source="role"
      label={false}
      helperText={false}
      row={false}
      choices={staffRoles.map((id) => ({ id }))}
      translateChoice={false}
      optionText={({ id: role }) => (
        <Box component="span" display="block" py={0.75}>
          <b>{translate(`common.roles.${role}`)}</b>
          <Typography component="span" display="block" variant="body2" color="textSecondary">
            {translate(`staff.roleDescriptions.${role}`)}
          </Typography>
        </Box>
      )}
    />
  );
}

function StaffForm(): ReactElement {
  const translate = useTranslate();
  const member = useRecordContext<StaffMember>();
  return (
    <FormPage
      title={member?.name ?? translate("staff.createTitle")}
      backPath="/members"
      defaultValues={defaultValues}
    >
      <Section>
        <FieldRow>
          <TextInput source="name" label="staff.name" validate={required()} />
          <TextInput
            source="email"
            type="email"
            label="staff.email"
            helperText="staff.emailHint"
            validate={required()}
          />
        </FieldRow>
        {member && (
          <BooleanInput
            source="isActive"
            label="staff.canSignIn"
            helperText="staff.canSignInHint"
          />
        )}
      </Section>
      <Section title={translate("staff.role")}>
        <RoleInput />
      </Section>
    </FormPage>
  );
}

export function StaffCreate(): ReactElement {
  return (
    <CreateBase redirect="list">
      <StaffForm />
    </CreateBase>
  );
}

export function StaffEdit(): ReactElement {
  return (
    <EditPage>
      <StaffForm />
    </EditPage>
  );
}
