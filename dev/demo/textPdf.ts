const ENCODING = '<< /BaseEncoding /WinAnsiEncoding /Differences [128 /breve] >>';

/**
 * The built-in fonts lack these letters. Each is drawn plain, and then its mark is raised or lowered
 * (`Ts`, in points) and moved back over it (`TJ`, in thousandths of the font's size).
 */
const DRAWINGS: Record<string, string> = {
  ă: '(a) Tj [445 (\\200) -112] TJ',
  Ă: '(A) Tj 2.5 Ts [515 (\\200) -182] TJ 0 Ts',
  ș: '(s) Tj -2.2 Ts [395 (,) -117] TJ 0 Ts',
  Ș: '(S) Tj -2.2 Ts [470 (,) -192] TJ 0 Ts',
  ț: '(t) Tj -2.2 Ts [260 (,) 18] TJ 0 Ts',
  Ț: '(T) Tj -2.2 Ts [445 (,) -167] TJ 0 Ts',
};

const A4 = { width: 595, height: 842, margin: 64 };

function font(name: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding ${ENCODING} >>`;
}

function stream(content: string): string {
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** `ActualText` is what a search or a copy gets, in place of the separate marks. */
function showLine(line: string): string {
  const text = Buffer.from(`\ufeff${line}`, 'utf16le').swap16().toString('hex');
  const drawn = line
    .replace(/[\\()]/g, '\\$&')
    .replace(/[ăĂșȘțȚ]/g, letter => `) Tj ${DRAWINGS[letter]} (`);
  return `T* /Span << /ActualText <${text}> >> BDC (${drawn}) Tj EMC`;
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
