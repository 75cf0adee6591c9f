import Handlebars from "handlebars";
import type { EmailBlock } from "./emailBlocks.ts";

// Mail clients support only tables and inline styles reliably.
const TABLE = `table role="presentation" cellpadding="0" cellspacing="0" border="0"`;
const FONT = "font-family:Onest,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
// Georgia, the usual fallback, lacks the Kazakh letters.
const TITLE_FONT = "font-family:Lora,'Times New Roman',serif";
const CODE_FONT = "font-family:Menlo,Consolas,monospace";

const handlebars = Handlebars.create();

// Outlook ignores `white-space: pre-line`.
handlebars.registerHelper(
  "preserveLineBreaks",
  (text: string) =>
    new handlebars.SafeString(handlebars.escapeExpression(text).replace(/\r?\n/g, "<br>")),
);

// Lets a seat line wrap between its parts, never between "seat" and the number.
handlebars.registerHelper("splitAfterCommas", (text: string) => text.split(/(?<=,) /));

const blockTemplates: Record<EmailBlock["type"], string> = {
  paragraph: `{{preserveLineBreaks text}}`,
  note: `<div style="font-size:13px;line-height:19px;color:#5B6577">{{preserveLineBreaks text}}</div>`,
  code: `
    <${TABLE} width="100%"><tr>
      <td align="center" bgcolor="#FFF3DF" style="padding:20px 8px;border-radius:12px;${CODE_FONT};font-size:34px;line-height:40px;font-weight:700;letter-spacing:8px;color:#111827">{{code}}</td>
    </tr></table>`,
  details: `
    <${TABLE} width="100%" bgcolor="#F7F8FB" style="border-radius:12px"><tr><td style="padding:4px 16px 16px">
      {{#each rows}}
      <div style="padding-top:12px;font-size:13px;line-height:19px;color:#5B6577">{{label}}</div>
      <div style="font-size:15px;line-height:21px;font-weight:600;color:#111827">{{value}}</div>
      {{/each}}
    </td></tr></table>`,
  button: `
    <${TABLE} width="100%"><tr><td align="center" bgcolor="#0B66D0" style="border-radius:12px">
      <a href="{{url}}" style="display:block;padding:14px 20px;font-weight:700;color:#FFFFFF;text-decoration:none">{{label}}</a>
    </td></tr></table>`,
  ticket: `
    <${TABLE} width="100%" style="border:1px solid #E4E7EC;border-radius:16px;border-collapse:separate">
      <tr><td align="center" bgcolor="#FFF3DF" style="padding:14px 16px;border-radius:15px 15px 0 0;border-bottom:2px dashed #F59E0B;font-size:17px;font-weight:700;color:#111827">{{#each (splitAfterCommas seatLine)}}<span style="display:inline-block">{{this}}</span> {{/each}}</td></tr>
      <tr><td align="center" style="padding:16px 0 4px"><img src="cid:{{qrCid}}" alt="QR {{shortCode}}" width="200" height="200" style="display:block;border:0"></td></tr>
      <tr><td align="center" style="padding:4px 16px 18px;${CODE_FONT};font-size:17px;font-weight:700;letter-spacing:2px;color:#111827">{{shortCode}}</td></tr>
    </table>`,
};
handlebars.registerPartial(blockTemplates);

type Layout = {
  locale: string;
  subject: string;
  heading: string;
  blocks: EmailBlock[];
  footer: string;
};

export const renderHtml = handlebars.compile<Layout>(`<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{subject}}</title>
</head>
<body style="margin:0;background-color:#F7F8FB">
  <${TABLE} width="100%" bgcolor="#F7F8FB" style="background-image:linear-gradient(#FFE3B3,#F7F8FB 280px);${FONT}">
    <tr><td align="center" style="padding:24px 12px">
      <!--[if mso]><${TABLE} width="520"><tr><td><![endif]-->
      <${TABLE} width="100%" style="max-width:520px;word-break:break-word">
        <tr><td style="padding:0 4px 16px;font-size:26px;font-weight:800;color:#111827">Sahna</td></tr>
        <tr><td bgcolor="#FFFFFF" style="padding:24px 20px;border:1px solid #E4E7EC;border-radius:20px">
          <h1 style="margin:0;${TITLE_FONT};font-size:24px;line-height:31px;color:#111827">{{heading}}</h1>
          <${TABLE} width="100%">
            {{#each blocks}}
            <tr><td style="padding-top:16px;font-size:16px;line-height:24px;color:#111827">{{> (lookup . "type")}}</td></tr>
            {{/each}}
          </table>
        </td></tr>
        <tr><td align="center" style="padding:16px;font-size:13px;line-height:19px;color:#5B6577">{{footer}}</td></tr>
      </table>
      <!--[if mso]></td></tr></table><![endif]-->
    </td></tr>
  </table>
</body>
</html>`);
