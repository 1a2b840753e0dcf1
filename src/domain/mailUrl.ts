/** A `mailto:` URL. RFC 6068 requires CRLF line breaks in the body. */
export function buildMailUrl(address: string, subject: string, body: string): string {
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
