import type { TextValue } from '../../assemble-event';
import type { Page, PageLine } from '../../layout/page';

/** A chat bubble, the body of an email or a post. */
export interface Message {
  /** Each paragraph is the lines over which its text wraps. */
  paragraphs: PageLine[][];
  /** The epoch day of the printed sent date, or `null` when the screen does not show it. */
  sentDay: number | null;
  /** The name that a group chat prints above the message. */
  senderName: string | null;
  /** The phone's owner wrote the message. */
  isOutgoing: boolean;
}

export interface Conversation {
  page: Page;
  /** Oldest first. */
  messages: Message[];
  /** The name in a chat's title bar. */
  contact: TextValue | null;
  /** An email's subject, without boilerplate. */
  subject: TextValue | null;
}
