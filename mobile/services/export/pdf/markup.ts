import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

export type MarkupContent = Markup | string | number | false | null | undefined | MarkupContent[];

function serializeContent(content: MarkupContent): string {
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated string, so users' text stays text. */
export function html(literals: TemplateStringsArray, ...contents: MarkupContent[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(contents[index]));
  return { source: parts.join('') };
}

/** Isolates the direction of a user's `text` from its surroundings, and keeps its line breaks. */
export function renderUserText(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

/** Renders a section that moves to the next page as a whole, unless it is longer than one. */
export function renderSection(title: string, content: MarkupContent): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Renders a section that breaks across pages only between `blocks`; nothing if there are none. */
export function renderLongSection(title: string, blocks: Markup[]): Markup[] {
  return blocks.map((block, index) =>
    index === 0 ? renderSection(title, block) : html`<section>${block}</section>`,
  );
}
