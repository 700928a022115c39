/** Plain text only, so that nothing in a mail can be read as markup. */
export interface MailContent {
  subject: string;
  text: string;
}
