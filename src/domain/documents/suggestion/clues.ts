import type { DocumentCategory, DocumentType } from './types';

export interface Clues {
  type: DocumentType;
  /** What such a document calls itself. */
  title: RegExp;
  /** What it tends to say further down. */
  phrases: RegExp;
}

/** A sales invoice differs from a purchase only by its parties. */
const ACCOUNTING: Clues[] = [
  {
    type: 'tillReceipt',
    title: /bonfiscal/,
    phrases:
      /numerar|totaltva|tva[a-e]\d|tvabon|totallei|subtotal|multumim|bucx|casier|amef|idunic|bf\d|(nr|numar)bon|(card|rest)(?=\d)/g,
  },
  {
    type: 'proforma',
    title: /(factura)?proforma/,
    phrases:
      /furnizor|cumparator|client|pretunitar|cantitate|scaden|total(de)?plata|faratva|total(?=[a-z]{0,15}\d)|tva(?=\d{4})/g,
  },
  {
    type: 'purchaseInvoice',
    title: /(roe)?factura(?!proforma|re|t[aeu](?!de)|se(emite|va)|vafi)|(tax)?invoice/,
    phrases:
      /furnizor|cumparator|client|pretunitar|cantitate|scaden|total(de)?plata|faratva|facturii|total(?=[a-z]{0,15}\d)|tva(?=\d{4})/g,
  },
  {
    type: 'cashReceipt',
    title: /chitanta/,
    phrases: /amprimitdela|sumade|adica|reprezentand|casier/g,
  },
  {
    type: 'bankStatement',
    title: /extras(ul)?(de)?cont|(lista|istoric)(de)?tranzactii|accountstatement/,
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
    title:
      /decont(ul)?det(axa|va)|declarati[ea](privind(oblig|impoz|venit)|informativa|unica|d?\d{3})|recipisa/,
    phrases: /anaf|perioadaderaportare|bugetuldestat|obligatiiledeplata|rectificativa/g,
  },
  {
    type: 'other',
    title:
      /balanta|bilant|situatiifinanciare|registrul?(decasa|jurnal|inventar)|jurnal(de|pentru)|decont(de)?cheltuieli|deciziedeimpunere|fisa(de)?cont|listadeinventar|bondeconsum|notacontabila|foaiedeparcurs|raport(fiscal|z)|confirmare(de)?sold|somatie|borderou/,
    phrases: /solduri|rulaj|incasari|cheltuieli|avans|contribuabil|impozit|furnizori|amortiz/g,
  },
];

const HR: Clues[] = [
  {
    type: 'employmentContract',
    title:
      /(actaditional.{0,30})?contract(ul)?(individual)?de(munca|ucenicie)|actaditional.{0,30}lacim/,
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
    title: /cerere.{0,200}(concediu|zilelibere|invoire)/,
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
    phrases: /adever(este|im)|atesta|angajat|salariat|functia|aiservi|vechime/g,
  },
  {
    type: 'employmentDecision',
    title:
      /((cerere|notificare)(de)?)?demisi[ea]|preaviz(?!ul|de)|decizi[ea].{0,400}(muncii|demunca|salari|concedi)/,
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
    type: 'other',
    title:
      /curriculumvitae|cereredeangajare|ofertade(angajare|munca)|fisa(individuala)?de(instrui|evaluare|lichidare)|regulament(ul)?(intern|deordine)|registrulgeneraldeevidenta|ordindedeplasare|diploma|certificatde(calificare|absolvire|nastere|casatorie)|notadelichidare/,
    phrases:
      /salaria[tl]|salariu|angaja(tor|t|re)|muncii|demunca|functia|ocupati|profesional|concediu|disciplinar|codcor|revisal|intretinere/g,
  },
];

const COMPANY: Clues[] = [
  {
    type: 'registrationCertificate',
    title: /certificatdeinregistrare/,
    phrases:
      /ministeruljustitiei|registruluicomertului|codunic|euid|activitateaprincipala|dataeliberarii/g,
  },
  {
    type: 'articlesOfAssociation',
    title: /(actaditional.{0,30})?act(ul)?constitutiv|statutulsocietatii/,
    phrases: /asociat|capitalulsocial|partisociale|dizolvare|dividende|formajuridica/g,
  },
  {
    type: 'registerExtract',
    title: /certificatconstatator|furnizaredeinformatii/,
    phrases: /registruluicomertului|starefirma|sediusocial|euid|caen/g,
  },
  {
    type: 'resolution',
    title: /(hotararea?|decizi[ea]|procesverbal).{0,30}(aga|adunarii|asociat)/,
    phrases: /adunar(ea|ii)general|asociat(ul)?unic|hotaras|unanimitate|ordineadezi/g,
  },
  {
    type: 'lease',
    title: /contract(ul)?de((sub)?inchiriere|locatiune|comodat)/,
    phrases: /locator|locatar|chiri[ae]|comodant|proprietar|imobil|reziliere|obiectulcontractului/g,
  },
  {
    type: 'contract',
    title:
      /contract(?!ul|ant|ual|individual|de(munca|ucenicie|(sub)?inchiriere|locatiune|comodat))|acordde(confidentialitate|colaborare|parteneriat)|conventie|(anexa|actaditional).{0,30}lacontractulde(prest|vanz|furniz)/,
    phrases: /partilecontractante|obiectulcontractului|prestator|fortamajora|litigii|reziliere/g,
  },
  {
    type: 'permit',
    title: /autorizati[ea]|licentade|(acord|aviz)de(functionare|mediu|securitate)/,
    phrases: /seautorizeaza|primaria|functionare|valabil|titular/g,
  },
  {
    type: 'other',
    title:
      /incheiere(a)?nr|rezolutia|extrasdecartefunciara|imputernicire|procura|specimendesemnatura|polita|certificatde(cazier|atestare)fiscal|certificatdeinregistrareamarcii|declaratie.{0,20}beneficiar(ul|ii)real/,
    phrases:
      /registrul(ui)?comertului|sediul(ui)?social|parti(le)?sociale|asociat|subscrisa|reprezenta(nt|ta)legal|monitoruloficial|tribunal|asigurator/g,
  },
];

/** Matched against squashed text. Each category ends with the papers that have no type of their own. */
export const CLUES: Record<DocumentCategory, Clues[]> = {
  accounting: ACCOUNTING,
  hr: HR,
  company: COMPANY,
};
