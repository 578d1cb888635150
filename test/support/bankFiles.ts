import writeWorkbook from 'write-excel-file/universal-single-thread';

export const OWN_IBAN = 'RO49AAAA1B31007593840000';

export function textFile(...lines) {
  return Buffer.from(lines.join('\n'));
}

export async function workbook(...sheets) {
  const blob = await writeWorkbook(
    sheets.map(data => ({ data, dateFormat: 'dd/mm/yyyy' })),
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

export function sent(bytes, name = 'fisier.csv') {
  return { name, base64: bytes.toString('base64') };
}

// A statement's rows are given as `[day, lei, text]`.

export function csvStatement(rows, { account = OWN_IBAN, closing = 0 } = {}) {
  const lines = rows.map(([day, lei, text]) => `${day},${text},${lei.toFixed(2)}`);
  return textFile(`Cont,${account}`, `Sold final,${closing}`, 'Data,Descriere,Suma', ...lines);
}

export function mt940Of(...fields) {
  return textFile(
    ':20:1',
    `:25:${OWN_IBAN}`,
    ':60F:C260301RON0,',
    ...fields,
    ':62F:C260331RON120,5',
  );
}

export function mt940Statement(rows) {
  const fields = rows.flatMap(([day, lei, text]) => [
    `:61:${day.slice(2).replaceAll('-', '')}${lei < 0 ? 'D' : 'C'}${Math.abs(lei)},NTRFNONREF`,
    `:86:${text}`,
  ]);
  return mt940Of(...fields);
}
