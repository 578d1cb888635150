export const TEMPLATE_TYPES = [
  'certificate',
  'request',
  'decision',
  'notice',
  'travelOrder',
  'powerOfAttorney',
  'report',
  'contract',
  'other',
] as const;
export type TemplateType = (typeof TEMPLATE_TYPES)[number];

/** The archive also holds payroll's papers, which come from no template. */
export const DOC_TYPES = [...TEMPLATE_TYPES, 'payslip', 'payrollSheet'] as const;
export type DocType = (typeof DOC_TYPES)[number];
