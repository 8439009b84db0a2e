import { deburr } from 'es-toolkit';
import mime from 'mime';

import type { DemoFile } from './demoSchool';

/** A valid one-page PDF. The built-in font covers only ASCII, so `title` is reduced to it. */
function createPdf(title: string): string {
  const content = `BT /F1 18 Tf 72 760 Td (${deburr(title).replace(/[^\w .,-]/g, ' ')}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}

/** The content includes `id`, so two files with one name differ. */
export function createFile(id: number, name: string): DemoFile {
  const contentType = mime.getType(name) ?? 'application/octet-stream';
  const text = `${name}, nr ${id}`;
  const content = contentType === 'application/pdf' ? createPdf(text) : text;
  return { id, name, contentType, bytes: new Uint8Array(Buffer.from(content)) };
}
