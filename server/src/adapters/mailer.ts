export type EmailAttachment = {
  filename: string;
  contentType: string;
  content: Buffer;
  /** Set for an inline image that the HTML references as `cid:<cid>`. */
  cid?: string;
};

export type EmailMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: EmailAttachment[];
};

export type Mailer = { sendEmail(message: EmailMessage): Promise<void> };
