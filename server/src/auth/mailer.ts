import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<unknown>;
}

/** Uses the SMTP login when it is an address, since most servers accept no other sender. */
function getDefaultSender(smtpUrl: string): string {
  const { username, hostname } = new URL(smtpUrl);
  const login = decodeURIComponent(username);
  return `Guidetally <${login.includes('@') ? login : `no-reply@${hostname}`}>`;
}

export function createSmtpMailer(smtpUrl: string, from = getDefaultSender(smtpUrl)): Mailer {
  const transport = createTransport(smtpUrl);
  return { sendMail: (message) => transport.sendMail({ ...message, from }) };
}
