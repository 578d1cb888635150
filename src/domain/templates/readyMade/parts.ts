// The pieces that the ready-made papers share. They use only what the editor can keep.

export function title(text: string): string {
  return `<h1 style="text-align: center">${text}</h1>`;
}

export function paragraph(text: string): string {
  return `<p style="text-align: justify">${text}</p>`;
}

export function bullets(...items: string[]): string {
  return `<ul>${items.map(item => `<li><p>${item}</p></li>`).join('')}</ul>`;
}

export function articles(...texts: string[]): string {
  return texts.map((text, index) => paragraph(`<b>Art. ${index + 1}.</b> ${text}`)).join('');
}

export const BLANK = '________________________';

export function signature(side: 'left' | 'right', role: string, name: string): string {
  return `<p></p><p style="text-align: ${side}"><b>${role}</b><br>${name}<br><br>${BLANK}</p>`;
}

export const LETTERHEAD = `<p><b>{{company.name}}</b><br>{{company.address}}<br>CUI
  {{company.fiscalCode}} · Reg. Com. {{company.regNumber}}</p>
  <p>Nr. {{document.number}} din {{document.date}}</p>`;

export const REPRESENTATIVE = signature(
  'right',
  'Reprezentant legal,',
  '{{company.representative}}',
);

export const LABOUR_CODE = 'Legea nr. 53/2003 – Codul muncii';
