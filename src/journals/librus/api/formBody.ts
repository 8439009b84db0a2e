export const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded; charset=UTF-8';

export function encodeFormBody(fields: Record<string, string>): string {
  return new URLSearchParams(fields).toString();
}
