const FIRST_CODE = 128;

/** The built-in fonts lack these letters, so they are drawn plain and only the text keeps them. */
const LETTERS = [...'ăĂșȘțȚ'];
const ENCODING = `<< /BaseEncoding /WinAnsiEncoding /Differences [${FIRST_CODE} /a /A /s /S /t /T] >>`;

const A4 = { width: 595, height: 842, margin: 64 };

function font(name: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding ${ENCODING} /ToUnicode 5 0 R >>`;
}

function stream(content: string): string {
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function lettersMap(): string {
  const pairs = LETTERS.map((letter, index) => {
    const unicode = letter.charCodeAt(0).toString(16).padStart(4, '0');
    return `<${(FIRST_CODE + index).toString(16)}> <${unicode}>`;
  });
  const codes = '1 begincodespacerange <00> <ff> endcodespacerange';
  return `begincmap ${codes} ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;
}

function showLine(line: string): string {
  const encoded = Array.from(line.replace(/[\\()]/g, '\\$&'), letter =>
    LETTERS.includes(letter) ? String.fromCharCode(FIRST_CODE + LETTERS.indexOf(letter)) : letter,
  );
  return `(${encoded.join('')}) '`;
}

/** A one-page PDF whose first line is its title. It takes no browser to make. */
export function textPdf([title, ...lines]: string[], { width, height, margin } = A4): Buffer {
  const text = [
    `BT 20 TL ${margin} ${height - margin} Td`,
    `/Bold 15 Tf ${showLine(title)} 0 -8 Td`,
    `/Plain 11 Tf ${lines.map(showLine).join('\n')} ET`,
  ].join('\n');
  const fonts = `<< /Font << /Plain ${font('Helvetica')} /Bold ${font('Helvetica-Bold')} >> >>`;
  return assemble([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Count 1 /Kids [3 0 R] >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents 4 0 R /Resources ${fonts} >>`,
    stream(text),
    stream(lettersMap()),
  ]);
}

function assemble(objects: string[]): Buffer {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}
