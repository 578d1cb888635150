import type { FirmsError } from '../../domain/firms/errors';

export const firms = {
  you: '{{name}} (tu)',
  admin: 'Admin',
  owner: 'Titular',
  openInvitations: 'Invitații în așteptare',
  codeUntil: '…{{codeEnding}} · expiră {{until}}',
  revokeCode: 'Revocă invitația {{codeEnding}}',
  kinds: {
    accountant: 'Invitație pentru un contabil',
    company: 'Invitație pentru o firmă',
    member: 'Invitație pentru un membru',
  },
  firm: {
    title: 'Cabinetul meu',
    accountants: 'Contabili',
    rights:
      'Toți contabilii văd toate firmele cabinetului. Doar administratorii invită și elimină persoane.',
    invite: 'Invită',
    invites: {
      accountant: 'Invită un contabil',
      company: 'Invită o firmă',
    },
    inviteHints: {
      accountant: 'Un coleg care va lucra în cabinet',
      company: 'Un client care își ține deja firma în Răboj',
    },
    otherClients:
      'Pentru o firmă adăugată de cabinet, deschide-o și invită clientul din Setări › Membri și acces.',
  },
  create: {
    title: 'Deschide un cabinet',
    hint: 'Dacă ții contabilitatea altor firme',
    intro:
      'Devii administratorul cabinetului. Firmele pe care le adaugi de acum sunt clienții lui; cele pe care le ai deja rămân cum sunt.',
    submit: 'Deschide cabinetul',
  },
  members: {
    title: 'Membri și acces',
    people: 'Membrii firmei',
    invite: 'Invită un membru',
    nobody:
      'Clientul nu are încă acces. Cu o invitație, poate emite facturi, trimite documente și scrie în flux.',
    noOwner:
      'Firma nu are încă un titular. Un administrator al cabinetului îl poate numi dintre membri.',
    noFirm:
      'Firma nu lucrează cu un cabinet în Răboj. Titularul o poate aduce la unul, cu un cod primit de la contabil.',
    firmInvites: 'Administratorii cabinetului invită și elimină membrii firmei.',
  },
  code: {
    send: 'Trimite codul',
    shownOnce: 'Codul se afișează doar acum',
    validity: 'Valabil o singură dată, până la {{until}}.',
    steps:
      'Intră în aplicația Răboj sau creează-ți un cont, alege „Am un cod de invitație” și scrie codul:',
    greeting: {
      accountant: 'Te invit să lucrezi în cabinetul {{name}}.',
      company: 'Te invit să îți aduci firma la cabinetul {{name}}.',
      member: 'Te invit în firma {{name}}.',
    },
    opens: {
      accountant: 'Cine îl folosește vede toate firmele cabinetului. Trimite-l doar colegului tău.',
      company: 'Cu el, titularul unei firme o aduce la cabinetul tău, cu toată evidența ei.',
      member:
        'Cine îl folosește vede toate datele firmei {{name}}, inclusiv salariile. Trimite-l doar persoanei invitate.',
    },
  },
  join: {
    title: 'Am un cod de invitație',
    code: 'Codul de invitație',
    check: 'Vezi invitația',
    intro:
      'Scrie sau lipește codul primit de la contabil ori de la titularul firmei. Vezi cine te invită înainte să accepți.',
    offer: 'Ai o invitație',
    fiscalCode: 'Cod fiscal',
    inviter: 'Te invită',
    whichCompany: 'Firma pe care o aduci',
    leavesFirm:
      'Poți lucra într-un singur cabinet, așa că îl părăsești pe cel de acum. Dacă nu are nici clienți, nici alți contabili, se închide.',
    nothingToBring:
      'Poți aduce doar o firmă al cărei titular ești și care nu lucrează cu un cabinet. Adaugă firma sau încheie mai întâi colaborarea de acum.',
    means: {
      accountant: 'Devii contabil în acest cabinet și lucrezi cu toți clienții lui.',
      company:
        'Contabilii acestui cabinet vor vedea și vor ține toată evidența firmei tale, iar administratorii lui vor invita și elimina membri. Rămâi titular și poți pleca oricând, cu toate datele.',
      member: 'Devii membru al acestei firme: emiți facturi, trimiți documente și vezi rapoartele.',
    },
    accept: {
      accountant: 'Intră în cabinet',
      company: 'Adu firma la cabinet',
      member: 'Intră în firmă',
    },
    done: {
      accountant: 'Acum lucrezi în cabinetul {{name}}.',
      company: 'Firma ta lucrează acum cu {{name}}.',
      member: 'Acum ai acces la {{name}}.',
    },
  },
  actions: {
    makeAdmin: {
      label: 'Numește administrator',
      question: 'Numești un administrator?',
      means: '{{name}} va putea invita și elimina contabili și clienți, inclusiv pe tine.',
    },
    unmakeAdmin: {
      label: 'Retrage rolul de administrator',
      question: 'Retragi rolul de administrator?',
      means:
        '{{name}} rămâne contabil în cabinet, iar invitațiile pe care le-a trimis se anulează.',
    },
    removeAccountant: {
      label: 'Elimină din cabinet',
      question: 'Elimini contabilul?',
      means:
        '{{name}} pierde imediat accesul la firmele cabinetului. Ce a înregistrat rămâne în evidență.',
    },
    leaveFirm: {
      label: 'Părăsește cabinetul',
      question: 'Părăsești cabinetul?',
      means:
        'Pierzi imediat accesul la clienții {{name}}. Te poți întoarce doar cu o invitație nouă.',
    },
    nameOwner: {
      label: 'Numește titular',
      question: 'Numești titularul firmei?',
      means:
        '{{name}} va decide cu ce cabinet lucrează firma și va putea pleca cu toată evidența. Doar titularul mai poate da apoi acest rol altcuiva.',
    },
    removeMember: {
      label: 'Elimină din firmă',
      question: 'Elimini membrul?',
      means: '{{name}} pierde imediat accesul la firmă. Ce a înregistrat rămâne în evidență.',
    },
    leaveCompany: {
      label: 'Părăsește firma',
      question: 'Părăsești firma?',
      means: 'Pierzi imediat accesul la {{name}}. Te poți întoarce doar cu o invitație nouă.',
    },
    partWays: {
      label: 'Încheie colaborarea',
      question: 'Închei colaborarea?',
      means:
        'Contabilii de la {{name}} pierd imediat accesul. Firma rămâne la titular, cu membrii și cu toată evidența ei.',
    },
    revoke: {
      label: 'Revocă',
      question: 'Revoci invitația?',
      means: 'Codul care se termină în {{name}} nu va mai putea fi folosit.',
    },
  },
  audit: {
    join: 'A intrat în firmă cu o invitație',
    removeMember: 'A retras accesul unui membru',
    nameOwner: 'A numit titularul firmei',
    bringCompany: 'A adus firma la cabinet',
    partWays: 'A încheiat colaborarea cu cabinetul',
  },
};

export const firmsErrors: Record<FirmsError, string> = {
  alreadyClient:
    '{{name}} are deja o firmă cu acest cod fiscal. Cere-i contabilului o invitație de membru în acea firmă.',
  alreadyInside: 'Ai deja acces la {{name}}. Codul a rămas nefolosit.',
  lastAdmin: '{{name}} nu poate rămâne fără administrator. Numește mai întâi un coleg.',
  malformedCode: 'Codul are {{length}} litere și cifre. Verifică dacă l-ai scris întreg.',
  ownerStays: 'Titularul nu poate fi eliminat din firma sa.',
  tooManyTries: 'Prea multe coduri greșite. Încearcă din nou peste o oră.',
  unknownCode:
    'Codul este greșit, a expirat, a fost revocat sau a fost deja folosit. Verifică-l sau cere altul.',
};
