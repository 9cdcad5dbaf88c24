export interface Contact {
  kind: 'phone' | 'email';
  text: string;
  url: string;
}

const EMAIL = /[\w.+-]{1,64}@[A-Za-z\d-]{1,63}(?:\.[A-Za-z\d-]{1,63})+/g;
const PHONE = /\(?\+?\b\d(?:[ ./-]?\(?\d\)?){6,16}\b/g;
const DATE =
  /(?<![\d./-])(?:(?:19|20)\d\d([./-])\d\d?\1\d\d?|\d\d?([./-])\d\d?\2(?:19|20)?\d\d)(?![./-]?\d)/g;
const TIME = /\b\d\d?:\d\d\b|(?<![\d.])\d\d?\.\d\d ?- ?\d\d?\.\d\d(?!\.?\d)/g;

/** Finds the phone numbers and e-mail addresses in free text, each once. */
export function findContacts(text: string): Contact[] {
  const emails = text.match(EMAIL) ?? [];
  const phones =
    text.replace(EMAIL, '\n').replace(DATE, '\n').replace(TIME, '\n').match(PHONE) ?? [];
  const contacts: Contact[] = [
    // "(0)" marks a trunk prefix, which is not dialled after a country code.
    ...phones.map((phone) => ({
      kind: 'phone' as const,
      text: phone,
      url: `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`,
    })),
    ...emails.map((email) => ({ kind: 'email' as const, text: email, url: `mailto:${email}` })),
  ];
  return [...new Map(contacts.map((contact) => [contact.url, contact])).values()];
}
