function createStream(content) {
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function escapeText(text) {
  return text.replace(/[\\()]/g, '\\$&');
}

/** Creates a one-page PDF of ASCII text. An unused object adds `paddingLength` bytes. */
export function createPdf({ title, lines, paddingLength = 0 }) {
  const pageContent = [
    `BT /F1 24 Tf 72 760 Td (${escapeText(title)}) Tj`,
    '/F1 12 Tf 22 TL T*',
    ...lines.map(line => `(${escapeText(line)}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 5 0 R /Resources << /Font << /F1 4 0 R >> >> >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    createStream(pageContent),
    createStream(' '.repeat(paddingLength)),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const entryCount = objects.length + 1;
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(
    `${body}xref\n0 ${entryCount}\n${crossReferences}${trailer}`,
  );
}
