import type { FirmsError } from '../../domain/firms/errors';
import type { firms as romanian } from '../ro/firms';
import type { Translation } from '../Translation';

export const firms: Translation<typeof romanian> = {
  you: '{{name}} (you)',
  admin: 'Admin',
  owner: 'Owner',
  openInvitations: 'Open invitations',
  codeUntil: '…{{codeEnding}} · expires {{until}}',
  revokeCode: 'Revoke invitation {{codeEnding}}',
  kinds: {
    accountant: 'Invitation for an accountant',
    company: 'Invitation for a company',
    member: 'Invitation for a member',
  },
  firm: {
    title: 'My firm',
    accountants: 'Accountants',
    rights:
      'Every accountant sees all of the firm’s clients. Only admins invite and remove people.',
    invite: 'Invite',
    invites: {
      accountant: 'Invite an accountant',
      company: 'Invite a company',
    },
    inviteHints: {
      accountant: 'A colleague who will work in the firm',
      company: 'A client whose company is already in Răboj',
    },
    otherClients:
      'For a company that the firm added, open it and invite the client from Settings › Members and access.',
  },
  create: {
    title: 'Start a firm',
    hint: 'If you keep other companies’ books',
    intro:
      'You become the firm’s admin. Companies that you add from now on are its clients; those you already have stay as they are.',
    submit: 'Start the firm',
  },
  members: {
    title: 'Members and access',
    people: 'The company’s people',
    invite: 'Invite a member',
    nobody:
      'The client has no access yet. With an invitation they can issue invoices, send documents and write in the feed.',
    noOwner: 'The company has no owner yet. An admin of the firm can name one of its members.',
    noFirm:
      'The company works with no firm in Răboj. Its owner can bring it to one, with a code from the accountant.',
    firmInvites: 'The firm’s admins invite and remove the company’s members.',
  },
  code: {
    send: 'Send the code',
    shownOnce: 'The code is shown only now',
    validity: 'It works once, until {{until}}.',
    steps:
      'Sign in to the Răboj app or create an account, choose “I have an invitation code” and type:',
    greeting: {
      accountant: 'I invite you to work in the firm {{name}}.',
      company: 'I invite you to bring your company to the firm {{name}}.',
      member: 'I invite you to the company {{name}}.',
    },
    opens: {
      accountant: 'Whoever uses it sees all of the firm’s clients. Send it only to your colleague.',
      company: 'With it, a company’s owner brings it to your firm, with all its books.',
      member:
        'Whoever uses it sees everything in {{name}}, salaries included. Send it only to the person you invite.',
    },
  },
  join: {
    title: 'I have an invitation code',
    code: 'Invitation code',
    check: 'See the invitation',
    intro:
      'Type or paste the code from your accountant or the company’s owner. You see who invites you before you agree.',
    offer: 'You are invited',
    fiscalCode: 'Fiscal code',
    inviter: 'Invited by',
    whichCompany: 'The company you bring',
    leavesFirm:
      'You can work in one firm only, so you leave your present one. If it has no clients and no other accountants, it closes.',
    nothingToBring:
      'You can bring only a company that you own and that has no firm. Add your company, or end its present engagement first.',
    means: {
      accountant: 'You become an accountant of this firm and work with all its clients.',
      company:
        'This firm’s accountants will see and keep all of your company’s books, and its admins will invite and remove members. You stay the owner and can leave at any time, with everything.',
      member:
        'You become a member of this company: you issue invoices, send documents and see its reports.',
    },
    accept: {
      accountant: 'Join the firm',
      company: 'Bring the company',
      member: 'Join the company',
    },
    done: {
      accountant: 'You now work in {{name}}.',
      company: 'Your company now works with {{name}}.',
      member: 'You now have access to {{name}}.',
    },
  },
  actions: {
    makeAdmin: {
      label: 'Make admin',
      question: 'Make an admin?',
      means: '{{name}} will be able to invite and remove accountants and clients, you included.',
    },
    unmakeAdmin: {
      label: 'Remove as admin',
      question: 'Remove an admin?',
      means:
        '{{name}} stays an accountant of the firm, and the invitations that they sent are cancelled.',
    },
    removeAccountant: {
      label: 'Remove from the firm',
      question: 'Remove the accountant?',
      means:
        '{{name}} loses access to the firm’s clients at once. What they recorded stays in the books.',
    },
    leaveFirm: {
      label: 'Leave the firm',
      question: 'Leave the firm?',
      means:
        'You lose access to the clients of {{name}} at once. Only a new invitation lets you back.',
    },
    nameOwner: {
      label: 'Make owner',
      question: 'Name the company’s owner?',
      means:
        '{{name}} will decide which firm the company works with, and can leave with all its books. After this, only they can hand the role on.',
    },
    removeMember: {
      label: 'Remove from the company',
      question: 'Remove the member?',
      means: '{{name}} loses access to the company at once. What they recorded stays in the books.',
    },
    leaveCompany: {
      label: 'Leave the company',
      question: 'Leave the company?',
      means: 'You lose access to {{name}} at once. Only a new invitation lets you back.',
    },
    partWays: {
      label: 'End the engagement',
      question: 'End the engagement?',
      means:
        'The accountants of {{name}} lose access at once. The owner keeps the company, with its members and all its books.',
    },
    revoke: {
      label: 'Revoke',
      question: 'Revoke the invitation?',
      means: 'The code that ends in {{name}} will no longer work.',
    },
  },
  audit: {
    join: 'Joined with an invitation',
    removeMember: 'Ended a member’s access',
    nameOwner: 'Named the company’s owner',
    bringCompany: 'Brought the company to a firm',
    partWays: 'Ended the engagement with the firm',
  },
};

export const firmsErrors: Record<FirmsError, string> = {
  alreadyClient:
    '{{name}} already has a company with this fiscal code. Ask the accountant to invite you to it as a member.',
  alreadyInside: 'You already have access to {{name}}. The code is still unused.',
  lastAdmin: '{{name}} cannot be left without an admin. Make a colleague admin first.',
  malformedCode: 'A code has {{length}} letters and digits. Check that you typed all of it.',
  ownerStays: 'An owner cannot be removed from their company.',
  tooManyTries: 'Too many wrong codes. Try again in an hour.',
  unknownCode: 'The code is wrong, expired, revoked or already used. Check it or ask for another.',
};
