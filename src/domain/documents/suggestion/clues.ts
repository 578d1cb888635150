import type { DocumentType } from './types';

export interface Clues {
  type: DocumentType;
  /** What such a document calls itself. */
  title: RegExp;
  /** What it tends to say further down. */
  phrases: RegExp;
}

/** Matched against squashed text. A sales invoice differs from a purchase only by its parties. */
export const CLUES: Clues[] = [
  {
    type: 'tillReceipt',
    title: /bonfiscal/,
    phrases:
      /numerar|totaltva|tva[a-e]\d|tvabon|totallei|subtotal|multumim|bucx|casier|amef|idunic|bf\d/g,
  },
  {
    type: 'proforma',
    title: /(factura)?proforma/,
    phrases: /furnizor|cumparator|client|pretunitar|cantitate|scaden|total(de)?plata|faratva/g,
  },
  {
    type: 'purchaseInvoice',
    title: /factura(?!proforma|re|t[aeu])|invoice/,
    phrases:
      /furnizor|cumparator|client|pretunitar|cantitate|scaden|total(de)?plata|faratva|facturii/g,
  },
  {
    type: 'cashReceipt',
    title: /chitanta/,
    phrases: /amprimitdela|sumade|adica|reprezentand|casier/g,
  },
  {
    type: 'bankStatement',
    title: /extras(de)?cont|accountstatement/,
    phrases: /soldinitial|soldfinal|rulaj|debit|credit|comision|tranzacti/g,
  },
  {
    type: 'paymentOrder',
    title: /(ordin|dispozitie)deplata|confirmare(de)?plata/,
    phrases: /platitor|beneficiar|platiti|reprezentand|codbic/g,
  },
  {
    type: 'deliveryNote',
    title: /avizde(insotire|expeditie)|notade(intrare|receptie)/,
    phrases: /furnizor|cumparator|delegat|cantitate|gestiune/g,
  },
  {
    type: 'taxReturn',
    title: /decontdet(axa|va)|declarati[ea](privind|informativa|unica|\d{3})/,
    phrases: /anaf|perioadaderaportare|bugetuldestat|obligatiiledeplata|rectificativa/g,
  },
  {
    type: 'employmentContract',
    title: /(actaditional.{0,30})?contract(ul)?(individual)?demunca/,
    phrases: /angajator|salariat|felulmuncii|loculdemunca|salariuldebaza|preaviz|perioadadeproba/g,
  },
  {
    type: 'payslip',
    title: /fluturas|stat(ul)?de(plata|salarii)/,
    phrases:
      /salariu(l)?(net|brut|debaza)|venit(net|brut)|restdeplata|deducere|cass|impozit|zilelucrate/g,
  },
  {
    type: 'leaveRequest',
    title: /cerere.{0,20}concediu/,
    phrases: /subsemnat|aproba|concediu|zilelucratoare|odihna/g,
  },
  {
    type: 'medicalCertificate',
    title: /certificat(deconcediu)?medical|fisadeaptitudine|adeverintamedicala/,
    phrases: /diagnostic|incapacitate|indemnizatie|ambulator|asigurat|parafa|medicinamuncii/g,
  },
  {
    type: 'employeeCertificate',
    title: /adeverinta/,
    phrases: /adever(este|im)|angajat|salariat|functia|aiservi|vechime/g,
  },
  {
    type: 'employmentDecision',
    title: /demisie|decizi[ea].{0,20}(incetare|concediere|suspendare|sanctionare)/,
    phrases: /codulmuncii|532003|salariat|preaviz|incetare|individualdemunca|decide/g,
  },
  {
    type: 'jobDescription',
    title: /fisa(de)?post/,
    phrases: /atributii|responsabilitati|ierarhic|subordon|codcor/g,
  },
  {
    type: 'timesheet',
    title: /pontaj|(foaie(colectiva)?|condica)deprezenta/,
    phrases: /orelucrate|totalore|oresuplimentare|absente|nemotivate/g,
  },
  {
    type: 'identityCard',
    title: /cartedeidentitate/,
    phrases: /idrou|identitycard|locnastere|spclep|nationality/g,
  },
  {
    type: 'registrationCertificate',
    title: /certificatdeinregistrare/,
    phrases:
      /ministeruljustitiei|registruluicomertului|codunic|euid|activitateaprincipala|dataeliberarii/g,
  },
  {
    type: 'articlesOfAssociation',
    title: /act(ul)?constitutiv|statutulsocietatii/,
    phrases: /asociat|capitalulsocial|partisociale|dizolvare|dividende|formajuridica/g,
  },
  {
    type: 'registerExtract',
    title: /certificatconstatator|furnizaredeinformatii/,
    phrases: /registruluicomertului|starefirma|sediusocial|euid|caen/g,
  },
  {
    type: 'resolution',
    title: /(hotararea?|decizi[ea]).{0,20}(aga|adunarii|asociat)/,
    phrases: /adunar(ea|ii)general|asociat(ul)?unic|hotaras|unanimitate|ordineadezi/g,
  },
  {
    type: 'lease',
    title: /contract(ul)?de((sub)?inchiriere|locatiune|comodat)/,
    phrases: /locator|locatar|chiri[ae]|comodant|proprietar|imobil|reziliere|obiectulcontractului/g,
  },
  {
    type: 'contract',
    title: /contract(?!ul|ant|ual|individual|de(munca|(sub)?inchiriere|locatiune|comodat))/,
    phrases: /partilecontractante|obiectulcontractului|prestator|fortamajora|litigii|reziliere/g,
  },
  {
    type: 'permit',
    title: /autorizati[ea]|licentade|acorddefunctionare/,
    phrases: /seautorizeaza|primaria|functionare|valabil|titular/g,
  },
];
