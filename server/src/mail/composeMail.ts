import type { Mail } from './mailQueue';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Puts each paragraph on one line, so a name or a comment in it cannot forge another line. */
export function composeMail(to: string, subject: string, paragraphs: string[]): Mail {
  return {
    to,
    subject: collapseWhitespace(subject),
    text: `${paragraphs.map(collapseWhitespace).join('\n\n')}\n`,
  };
}
