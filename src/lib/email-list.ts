// Zero-width and text-direction marks, which mail and contacts apps copy along with an address.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ENTRY_SEPARATOR_PATTERN = /[\r\n;]/;
// A word, and whether an address in angle brackets follows it, which makes it a display name.
const WORD_PATTERN = /([^\s,:<>()[\]"“”|•]+)(["”]?\s*<)?/g;
const OUTER_PUNCTUATION_PATTERN = /^['*-]+|['*.!?]+$/g;
const DOMAIN_SUFFIX_PATTERN = /\w{2}\.[a-z]{2,}$/;

/** Also returns an address that lacks its "@", so that the typing error is reported. */
function findAddresses(entry: string): string[] {
  return Array.from(entry.matchAll(WORD_PATTERN)).flatMap(([, text = '', bracket]) => {
    const word = text.replace(/[‘’]/g, "'").replace(OUTER_PUNCTUATION_PATTERN, '');
    const isAddress = word.includes('@') || (!bracket && DOMAIN_SUFFIX_PATTERN.test(word));
    return isAddress ? [word.toLowerCase()] : [];
  });
}

/**
 * Returns the distinct addresses in text that was typed, or pasted from a mail header, spreadsheet
 * or message. It validates none, and returns a line without an address whole, so that the server
 * reports it and nobody is left out unnoticed.
 */
export function parseEmailList(text: string): string[] {
  const entries = text.replace(INVISIBLE_PATTERN, '').split(ENTRY_SEPARATOR_PATTERN);
  const candidates = entries.flatMap((entry) => {
    const addresses = findAddresses(entry);
    return addresses.length > 0 ? addresses : entry.replace(/[\s,]+/g, ' ').trim();
  });
  return [...new Set(candidates)].filter(Boolean);
}
